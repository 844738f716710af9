import { getDegreesPerPoint } from '../../src/device/map';
import { buildClusterIndex, offsetFromPin } from '../../src/features/nearby/poiClusters';
import { buildPoiGrid } from '../support/pois';

const pois = buildPoiGrid(5_000);
const centralPoi = pois[2_485];
const clusterIndex = buildClusterIndex(pois);

test.each([10, 12, 14, 15, 16, 17])(
  'a phone screen at zoom level %i holds under 250 markers of 5,000 points',
  (zoom) => {
    expect(clusterIndex.listItems({ ...centralPoi, zoom }, 195).length).toBeLessThan(250);
  },
);

test('the clusters of the whole city count every point', () => {
  const items = clusterIndex.listItems({ ...centralPoi, zoom: 12 }, 195);

  expect(items.reduce((sum, item) => sum + (item.poiCount ?? 1), 0)).toBe(5_000);
});

test("a cluster has split at that cluster's camera", () => {
  const [cluster] = clusterIndex.listItems({ ...centralPoi, zoom: 10 }, 195);

  expect(clusterIndex.listItems(clusterIndex.getClusterCamera(cluster), 195)).not.toContainEqual(cluster);
});

test("a point has its own pin at that point's camera", () => {
  expect(clusterIndex.listItems(clusterIndex.getPoiCamera(centralPoi, 11), 195)).toContain(centralPoi);
});

test.each([
  { distancePoints: 0, expectedPoints: 47 },
  { distancePoints: -10, expectedPoints: -47 },
  { distancePoints: 60, expectedPoints: 60 },
])(
  'a cluster $distancePoints points east of a pin is drawn at $expectedPoints',
  ({ distancePoints, expectedPoints }) => {
    const degreesPerPoint = getDegreesPerPoint(13);
    const position = { lat: centralPoi.lat, lng: centralPoi.lng + distancePoints * degreesPerPoint };

    const { lng } = offsetFromPin(position, centralPoi, 13, 47);

    expect((lng - centralPoi.lng) / degreesPerPoint).toBeCloseTo(expectedPoints);
  },
);
