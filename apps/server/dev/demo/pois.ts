import type { Area, Poi, PoiKind } from '@civic/contract';
import type { Dependencies } from '../../src/dependencies';
import { selectAreas } from '../../src/features/city/queries';

type DemoPoi = Omit<Poi, 'id'>;
type Site = [name: string, details: string];

/** Invented. An area's points are named after it and these sites. */
const SITES: Record<Exclude<PoiKind, 'keyLocation'>, Site[]> = {
  wifi: [
    ['park', '5 am to 9 pm'],
    ['Rythu Bazaar', '6 am to 8 pm'],
    ['bus stop', 'All day'],
    ['library', '8 am to 8 pm. Closed on Fridays'],
    ['ward office', '10 am to 5 pm'],
    ['health centre', 'All day'],
    ['community hall', '9 am to 9 pm'],
  ],
  callbox: [
    ['junction', 'On the signal pole. Press the red button and speak'],
    ['bus shelter', 'Beside the route board. Press the red button and speak'],
  ],
  toilet: [
    ['market toilet', '5 am to 9 pm. Has a ramp'],
    ['park toilet', 'All day. Free'],
  ],
};

/** The positions are approximate. */
// prettier-ignore
const KEY_LOCATIONS = [
  { name: 'Municipal head office', lat: 17.7226, lng: 83.3087, details: 'Citizen service counters, 10 am to 5 pm' },
  { name: 'King George Hospital', lat: 17.7087, lng: 83.3058, details: 'Government hospital. Casualty is open all day' },
  { name: 'Visakhapatnam railway station', lat: 17.7221, lng: 83.2897, details: 'Railway station' },
  { name: 'Dwaraka bus station', lat: 17.7237, lng: 83.3066, details: 'City and long-distance buses' },
  { name: 'MVP Colony bus station', lat: 17.7419, lng: 83.3352, details: 'City buses' },
  { name: 'Kailasagiri', lat: 17.7492, lng: 83.3422, details: 'Hilltop park and ropeway' },
  { name: 'Tenneti Park', lat: 17.7482, lng: 83.3487, details: 'Seaside park' },
  { name: 'Submarine Museum', lat: 17.7178, lng: 83.3294, details: 'Museum on Beach Road' },
  { name: 'Andhra University', lat: 17.7294, lng: 83.3215, details: 'University' },
  { name: 'Indira Gandhi Zoological Park', lat: 17.7672, lng: 83.3451, details: 'Zoo' },
  { name: 'Rushikonda beach', lat: 17.7832, lng: 83.3836, details: 'Beach with lifeguards' },
  { name: 'Simhachalam temple', lat: 17.7664, lng: 83.2505, details: 'Temple' },
  { name: 'Gajuwaka zonal office', lat: 17.6871, lng: 83.2041, details: 'Citizen service counters, 10 am to 5 pm' },
  { name: 'Pendurthi zonal office', lat: 17.8121, lng: 83.2075, details: 'Citizen service counters, 10 am to 5 pm' },
  { name: 'Bheemili zonal office', lat: 17.8895, lng: 83.4468, details: 'Citizen service counters, 10 am to 5 pm' },
  { name: 'Anakapalli zonal office', lat: 17.6899, lng: 83.0041, details: 'Citizen service counters, 10 am to 5 pm' },
];

/** The hotspot counts of busy areas, which also get every call box and toilet site. Other areas get one of each kind. */
const BUSY_AREA_POI_COUNTS: Record<string, number> = {
  'dwaraka-nagar': 7,
  'jagadamba-junction': 6,
  'old-gajuwaka': 5,
  'china-waltair': 4,
  madhurawada: 4,
  'mvp-colony': 3,
  rushikonda: 3,
  seethammadhara: 2,
};

/** About 550 m. */
const MAX_OFFSET_DEGREES = 0.005;

export async function createDemoPois({ database }: Dependencies): Promise<void> {
  const areas = await selectAreas(database);
  const pois: DemoPoi[] = [
    ...KEY_LOCATIONS.map((location) => ({ ...location, kind: 'keyLocation' as const })),
    ...areas.flatMap(buildAreaPois),
  ];
  await database.insertInto('pois').values(pois).execute();
}

function buildAreaPois(area: Area): DemoPoi[] {
  const poisWithoutPosition = (['wifi', 'callbox', 'toilet'] as const).flatMap((kind) =>
    selectSites(area, SITES[kind]).map(([name, details]) => ({ kind, name: `${area.name} ${name}`, details })),
  );
  // The offsets point north and west, away from the sea.
  return poisWithoutPosition.map((poi, index) => ({
    ...poi,
    lat: Number((area.lat + MAX_OFFSET_DEGREES * Math.sin(area.wardNo + index * 1.1) ** 2).toFixed(5)),
    lng: Number((area.lng - MAX_OFFSET_DEGREES * Math.sin(area.wardNo * 3 + index * 2.3) ** 2).toFixed(5)),
  }));
}

function selectSites(area: Area, sites: Site[]): Site[] {
  const poiCount = BUSY_AREA_POI_COUNTS[area.id];
  return poiCount ? sites.slice(0, poiCount) : sites.filter((_site, index) => index === area.wardNo % sites.length);
}
