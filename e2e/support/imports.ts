import { listAreas, replaceWardBoundaries } from '@civic/contract';
import { signInDemoUser } from './api';
import { signInToConsole, waitForDialog } from './console';
import { writeTestFile } from './files';

export const IMPORT_PREVIEW_URL_PATTERN = /\/staff\/imports\/\w+\?dryRun=true/;
export const IMPORT_SAVE_URL_PATTERN = /\/staff\/imports\/\w+\?dryRun=false/;
export const BOUNDARIES_URL_PATTERN = /\/staff\/ward-boundaries$/;

const VERTEX_COUNT = 72;
const MAX_WARD_RADIUS_DEGREES = 0.025;

export async function openImportDialog(page, serverUrl, path) {
  await signInToConsole(page, serverUrl, 'admin', path);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  return waitForDialog(page);
}

export function openBoundariesPage(page, serverUrl) {
  return signInToConsole(page, serverUrl, 'admin', 'settings/ward-boundaries');
}

export async function chooseFile(page, content, name = 'list.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Change) file$/ }).click();
  await (await fileChooser).setFiles(await writeTestFile(name, content));
}

export function getRowCounts(page) {
  return page.getByRole('list', { name: 'Rows' }).getByRole('listitem');
}

/** Each ward is the land nearest to its area. The properties are `ward` (its number), `name` and `zone`. */
async function buildBoundaryFile(serverUrl) {
  const { items: areas } = await listAreas({ baseUrl: serverUrl, fetch });
  const features = areas.map((area) => ({
    type: 'Feature',
    properties: { name: area.name, zone: Math.ceil(area.wardNo / 13), ward: area.wardNo },
    geometry: { type: 'Polygon', coordinates: [buildVoronoiRing(area, areas)] },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export async function saveBoundaries(serverUrl) {
  const { connection } = await signInDemoUser(serverUrl, 'admin');
  return replaceWardBoundaries(connection, {
    file: new Blob([await buildBoundaryFile(serverUrl)]),
    wardProperty: 'ward',
  });
}

export async function previewBoundaryFile(page, serverUrl) {
  await page.getByRole('button', { name: 'Upload boundaries' }).click();
  await chooseFile(page, await buildBoundaryFile(serverUrl), 'wards.geojson');
  await page.getByRole('dialog').getByRole('group', { name: 'Map of the wards' }).waitFor();
}

/** Follows each direction from `area` to the first perpendicular bisector between it and another area. */
function buildVoronoiRing(area, areas) {
  return Array.from({ length: VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const distances = areas.map(({ lat, lng }) => {
      const [x, y] = [lng - area.lng, lat - area.lat];
      return (x * x + y * y) / (2 * (x * Math.cos(angle) + y * Math.sin(angle)));
    });
    const radius = Math.min(MAX_WARD_RADIUS_DEGREES, ...distances.filter((distance) => distance > 0));
    return [area.lng + radius * Math.cos(angle), area.lat + radius * Math.sin(angle)];
  });
}
