import { IMPORT_FIELDS, type ImportDataset, type ImportField } from '@civic/contract';
import { activeCellSchema } from '../cells/cellSchema';
import { parsePositionCell } from '../cells/coordinates';
import { GEOMETRY_HEADINGS } from '../files/geoJson';
import { getExcerpt } from '../files/sheet';

const POSITION_SYNONYMS =
  'lat lng, lat long, lat lon, latitude longitude, coordinates, gps, gps coordinates, gps location, geo coordinates, geo location, geo tag, position';

/** The usual headings of each field besides its label, best first. A final * stands for any ending. */
const SYNONYMS: Record<string, string> = {
  // Beside a "Bin ID" column, "Bin No." is usually a serial number.
  id: 'bin id, bin number, bin code, dustbin id, dustbin no, container id, container no, bin, asset id, id, code',
  wardNo: 'ward no, ward id, ward code, వార్డు*',
  lat: `${GEOMETRY_HEADINGS.lat}, latitude, lat, lattitude, gps lat, gps latitude, అక్షాంశం, y, ${POSITION_SYNONYMS}`,
  lng: `${GEOMETRY_HEADINGS.lng}, longitude, lng, lon, long, longtitude, gps lng, gps long, gps longitude, రేఖాంశం, x, ${POSITION_SYNONYMS}`,
  officerUid:
    'officer uid, officer username, officer email, officer name, ward officer, responsible officer, assigned to, in charge',
  qrPayload: 'qr, qr code, qr text, qr data, payload',
  active: 'is active, in use, enabled',
  name: 'location name*, place name, site name, hotspot name, toilet name, call box name, facility name, name of location, name of place, name of toilet, title, పేరు, hotspot, toilet, call box, place, site, location',
  details: 'detail, description, address, location address, notes, remarks, landmark, వివరాలు',
  department: 'dept, department name, dept name, name of department, wing, section, శాఖ, విభాగం',
  designation: 'post, job title, title, role, position, హోదా',
  phone: 'phone no, ph no, telephone, telephone no, tel, contact no, office phone, landline*, phone 1, ఫోన్*',
  mobile: 'mobile no, mobile*, mob, mob no, cell, cell no, cell phone, alternate phone, phone 2, మొబైల్*',
  email: 'email id, email address, mail, mail id, ఇమెయిల్',
  nameTelugu: 'పేరు',
  detailsTelugu: 'వివరాలు',
  departmentTelugu: 'శాఖ, విభాగం',
  designationTelugu: 'హోదా',
  locality: 'locality name',
  postcode: 'postcode, postal code, pin, zip, zip code, పిన్ కోడ్',
  key: 'key, metric, metric key, indicator, series',
  label: 'label, month, month year, period, date, status, నెల',
  value: 'amount*, revenue*, collection*, rupees, count, no of lights, lights, total*',
};
const AREA_SYNONYMS: Record<string, string> = { ...SYNONYMS, name: 'area name, name of area, area, colony' };

/** Examples: "Name in Telugu", "Name (తెలుగు)", "name_te", and OpenStreetMap's "name:te". */
const TELUGU_MARK = /(?:(?<!\p{L})in[ _])?telugu|తెలుగు(?:లో)?|(?<!\p{L})te(?!\p{L})/u;
const ENGLISH_MARK = /(?:(?<!\p{L})in[ _])?english|(?<!\p{L})en(?!\p{L})/u;

export interface Column {
  /** Unique in its table. */
  name: string;
  heading: string;
  /** The cell under the heading, if the table has a row of units. */
  unit: string;
  samples: string[];
}

/**
 * Drops case, punctuation, filler words and units: "Ward Number" and "ward_no." are equal, as are "Lat (°N)" and "lat".
 * A TELUGU_MARK in any position becomes the prefix "telugu".
 */
function normalizeHeading(heading: string): string {
  const text = getExcerpt(heading).toLowerCase();
  return (TELUGU_MARK.test(text) ? `telugu ${text.replace(TELUGU_MARK, '')}` : text.replace(ENGLISH_MARK, ''))
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(/\bnum(?:ber)?\b/g, 'no')
    .replace(/\b(?:the|and)\b| /g, '');
}

/** Returns the field that `field` translates, if it holds Telugu text. */
export function findEnglishField(dataset: ImportDataset, field: ImportField): ImportField | undefined {
  return IMPORT_FIELDS[dataset].find(({ name }) => `${name}Telugu` === field.name);
}

function listSynonyms(dataset: ImportDataset, { name, label }: ImportField): string[] {
  const synonyms = (dataset === 'areas' ? AREA_SYNONYMS : SYNONYMS)[name]?.split(', ') ?? [];
  // The label ranks first unless the synonyms give it another rank.
  if (!synonyms.includes(label.toLowerCase())) synonyms.unshift(label);
  return synonyms;
}

/** Each matcher takes a normalized heading. A Telugu field also has each heading of its English field, with a mark. */
function createMatchers(dataset: ImportDataset, field: ImportField): ((heading: string) => boolean)[] {
  const englishField = findEnglishField(dataset, field);
  const markedSynonyms = englishField ? listSynonyms(dataset, englishField).map((synonym) => `telugu ${synonym}`) : [];
  return [...markedSynonyms, ...listSynonyms(dataset, field)].map((synonym) => {
    const expected = normalizeHeading(synonym);
    return (heading) => (synonym.endsWith('*') ? heading.startsWith(expected) : heading === expected);
  });
}

/** Returns a function that counts the required fields of `dataset` that have a heading among `cells`. */
export function createHeaderScorer(dataset: ImportDataset): (cells: string[]) => number {
  const fieldMatchers = IMPORT_FIELDS[dataset]
    .filter(({ isRequired }) => isRequired)
    .map((field) => createMatchers(dataset, field));
  return (cells) => {
    const headings = cells.map(normalizeHeading);
    return fieldMatchers.filter((matchers) => matchers.some((isMatch) => headings.some(isMatch))).length;
  };
}

/** Returns the columns that have the best heading for `field`. More than one is an ambiguity. */
export function findColumns(dataset: ImportDataset, field: ImportField, columns: Column[]): Column[] {
  const candidates = columns.map((column) => ({ column, heading: interpretHeading(column) }));
  for (const isMatch of createMatchers(dataset, field)) {
    const matches = candidates.filter(({ heading }) => isMatch(heading));
    if (matches.length > 0) return matches.map(({ column }) => column);
  }
  return [];
}

/** The values decide what a "Contact", "Status" or "Location" column holds. */
function interpretHeading({ heading, samples }: Column): string {
  const normalizedHeading = normalizeHeading(heading);
  if (normalizedHeading === 'contact' && samples.some((text) => /^\P{L}*\p{Nd}/u.test(text))) return 'contactno';
  if (normalizedHeading === 'status' && samples.some((text) => activeCellSchema.safeParse(text).success))
    return 'active';
  return normalizedHeading === 'location' && samples.some(parsePositionCell) ? 'coordinates' : normalizedHeading;
}
