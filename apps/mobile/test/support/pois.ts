import { FAKE_POSITION } from '../../dev/fakes/fakeLocation';

const METRES_PER_LAT_DEGREE = 111_195;

/** A hotspot `distanceM` north of the fake position. */
export function buildPoi(name, distanceM, overrides = {}) {
  const position = { ...FAKE_POSITION, lat: FAKE_POSITION.lat + distanceM / METRES_PER_LAT_DEGREE };
  return { id: crypto.randomUUID(), kind: 'wifi', name, details: '', ...position, ...overrides };
}

/** Hotspots about 30 m apart in 70 columns, north-west of the fake position. */
export function buildPoiGrid(poiCount) {
  return Array.from({ length: poiCount }, (_poi, index) =>
    buildPoi(`Hotspot ${index}`, 30 * Math.floor(index / 70), { lng: FAKE_POSITION.lng - 0.0003 * (index % 70) }),
  );
}
