import type { Area, CatalogPoi, PoiKind } from '@civic/contract';
import type { Dependencies } from '../../src/dependencies';
import { selectAreas } from '../../src/features/city/queries';

type DemoPoi = Omit<CatalogPoi, 'id'>;
type Site = [name: string, details: string, nameTelugu: string, detailsTelugu: string];

/** Invented. An area's points are named after it and these sites. */
const SITES: Record<Exclude<PoiKind, 'keyLocation'>, Site[]> = {
  wifi: [
    ['park', '5 am to 9 pm', 'పార్కు', 'ఉ. 5 నుంచి రా. 9 వరకు'],
    ['Rythu Bazaar', '6 am to 8 pm', 'రైతు బజార్', 'ఉ. 6 నుంచి రా. 8 వరకు'],
    ['bus stop', 'All day', 'బస్ స్టాప్', 'రోజంతా'],
    ['library', '8 am to 8 pm. Closed on Fridays', 'గ్రంథాలయం', 'ఉ. 8 నుంచి రా. 8 వరకు. శుక్రవారం సెలవు'],
    ['ward office', '10 am to 5 pm', 'వార్డు కార్యాలయం', 'ఉ. 10 నుంచి సా. 5 వరకు'],
    ['health centre', 'All day', 'ఆరోగ్య కేంద్రం', 'రోజంతా'],
    ['community hall', '9 am to 9 pm', 'సామాజిక భవనం', 'ఉ. 9 నుంచి రా. 9 వరకు'],
  ],
  callbox: [
    ['junction', 'On the signal pole. Press the red button and speak', 'కూడలి', 'సిగ్నల్ స్తంభంపై ఉంది. ఎర్ర బటన్ నొక్కి మాట్లాడండి'],
    [
      'bus shelter',
      'Beside the route board. Press the red button and speak',
      'బస్ షెల్టర్',
      'రూట్ బోర్డు పక్కన ఉంది. ఎర్ర బటన్ నొక్కి మాట్లాడండి',
    ],
  ],
  toilet: [
    ['market toilet', '5 am to 9 pm. Has a ramp', 'మార్కెట్ టాయిలెట్', 'ఉ. 5 నుంచి రా. 9 వరకు. ర్యాంప్ ఉంది'],
    ['park toilet', 'All day. Free', 'పార్కు టాయిలెట్', 'రోజంతా. ఉచితం'],
  ],
};

/** The positions are approximate. */
// prettier-ignore
const KEY_LOCATIONS = [
  { name: 'Municipal head office', lat: 17.7226, lng: 83.3087, details: 'Citizen service counters, 10 am to 5 pm',
    nameTelugu: 'నగరపాలక సంస్థ ప్రధాన కార్యాలయం', detailsTelugu: 'పౌర సేవా కౌంటర్లు, ఉ. 10 నుంచి సా. 5 వరకు' },
  { name: 'King George Hospital', lat: 17.7087, lng: 83.3058, details: 'Government hospital. Casualty is open all day',
    nameTelugu: 'కింగ్ జార్జ్ ఆసుపత్రి', detailsTelugu: 'ప్రభుత్వ ఆసుపత్రి. అత్యవసర విభాగం రోజంతా తెరిచి ఉంటుంది' },
  { name: 'Visakhapatnam railway station', lat: 17.7221, lng: 83.2897, details: 'Railway station',
    nameTelugu: 'విశాఖపట్నం రైల్వే స్టేషన్', detailsTelugu: 'రైల్వే స్టేషన్' },
  { name: 'Dwaraka bus station', lat: 17.7237, lng: 83.3066, details: 'City and long-distance buses',
    nameTelugu: 'ద్వారకా బస్ స్టేషన్', detailsTelugu: 'సిటీ, దూర ప్రాంత బస్సులు' },
  { name: 'MVP Colony bus station', lat: 17.7419, lng: 83.3352, details: 'City buses',
    nameTelugu: 'ఎంవీపీ కాలనీ బస్ స్టేషన్', detailsTelugu: 'సిటీ బస్సులు' },
  { name: 'Kailasagiri', lat: 17.7492, lng: 83.3422, details: 'Hilltop park and ropeway',
    nameTelugu: 'కైలాసగిరి', detailsTelugu: 'కొండపై పార్కు, రోప్\u200cవే' },
  { name: 'Tenneti Park', lat: 17.7482, lng: 83.3487, details: 'Seaside park',
    nameTelugu: 'తెన్నేటి పార్కు', detailsTelugu: 'సముద్ర తీర పార్కు' },
  { name: 'Submarine Museum', lat: 17.7178, lng: 83.3294, details: 'Museum on Beach Road',
    nameTelugu: 'జలాంతర్గామి మ్యూజియం', detailsTelugu: 'బీచ్ రోడ్డులోని మ్యూజియం' },
  { name: 'Andhra University', lat: 17.7294, lng: 83.3215, details: 'University',
    nameTelugu: 'ఆంధ్ర విశ్వవిద్యాలయం', detailsTelugu: 'విశ్వవిద్యాలయం' },
  { name: 'Indira Gandhi Zoological Park', lat: 17.7672, lng: 83.3451, details: 'Zoo',
    nameTelugu: 'ఇందిరా గాంధీ జంతు ప్రదర్శనశాల', detailsTelugu: 'జూ' },
  { name: 'Rushikonda beach', lat: 17.7832, lng: 83.3836, details: 'Beach with lifeguards',
    nameTelugu: 'రుషికొండ బీచ్', detailsTelugu: 'లైఫ్ గార్డులు ఉన్న బీచ్' },
  { name: 'Simhachalam temple', lat: 17.7664, lng: 83.2505, details: 'Temple',
    nameTelugu: 'సింహాచలం దేవస్థానం', detailsTelugu: 'దేవాలయం' },
  { name: 'Gajuwaka zonal office', lat: 17.6871, lng: 83.2041, details: 'Citizen service counters, 10 am to 5 pm',
    nameTelugu: 'గాజువాక జోనల్ కార్యాలయం', detailsTelugu: 'పౌర సేవా కౌంటర్లు, ఉ. 10 నుంచి సా. 5 వరకు' },
  { name: 'Pendurthi zonal office', lat: 17.8121, lng: 83.2075, details: 'Citizen service counters, 10 am to 5 pm',
    nameTelugu: 'పెందుర్తి జోనల్ కార్యాలయం', detailsTelugu: 'పౌర సేవా కౌంటర్లు, ఉ. 10 నుంచి సా. 5 వరకు' },
  { name: 'Bheemili zonal office', lat: 17.8895, lng: 83.4468, details: 'Citizen service counters, 10 am to 5 pm',
    nameTelugu: 'భీమిలి జోనల్ కార్యాలయం', detailsTelugu: 'పౌర సేవా కౌంటర్లు, ఉ. 10 నుంచి సా. 5 వరకు' },
  { name: 'Anakapalli zonal office', lat: 17.6899, lng: 83.0041, details: 'Citizen service counters, 10 am to 5 pm',
    nameTelugu: 'అనకాపల్లి జోనల్ కార్యాలయం', detailsTelugu: 'పౌర సేవా కౌంటర్లు, ఉ. 10 నుంచి సా. 5 వరకు' },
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
    selectSites(area, SITES[kind]).map(([name, details, nameTelugu, detailsTelugu]) => ({
      kind,
      name: `${area.name} ${name}`,
      nameTelugu: `${area.nameTelugu} ${nameTelugu}`,
      details,
      detailsTelugu,
    })),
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
