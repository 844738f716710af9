import { binResource, createCityRecord, updateCityRecord } from '@civic/contract';
import { signInDemoUser } from './api';
import { signInToConsole, waitForDialog } from './console';

export const BIN_LIST_URL_PATTERN = /\/staff\/bins(\?|$)/;

export async function connectAsEditor(serverUrl) {
  return (await signInDemoUser(serverUrl, 'admin')).connection;
}

export async function createBins(serverUrl, ids, overrides = {}) {
  const connection = await connectAsEditor(serverUrl);
  const fields = { wardNo: 18, officerUid: null, lat: 17.7431234, lng: 83.3381234, ...overrides };
  const bins = [];
  for (const id of ids) bins.push(await createCityRecord(connection, binResource, { id, ...fields }));
  return bins;
}

/** Opens the page at `path` as the administrator, and returns the dialog that `buttonName` opens. */
export async function openCityDialog(page, serverUrl, path, buttonName) {
  await signInToConsole(page, serverUrl, 'admin', path);
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return waitForDialog(page);
}

export function getField(dialog, name) {
  return dialog.getByLabel(name, { exact: true });
}

export async function fillFields(dialog, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(dialog, label).fill(text);
}

export function clickSave(dialog) {
  return dialog.getByRole('button', { name: 'Save' }).click();
}

export async function saveDialog(dialog) {
  await clickSave(dialog);
  await dialog.waitFor({ state: 'hidden' });
}

/** Creates the bin `id` and tries to move it to ward 19, after someone else has made S. Naidu its officer. */
export async function causeEditConflict(page, serverUrl, id) {
  const [bin] = await createBins(serverUrl, [id]);
  const dialog = await openCityDialog(page, serverUrl, `bins/${id}`, 'Edit');
  await fillFields(dialog, { Ward: '19' });
  const { uid: officerUid } = await signInDemoUser(serverUrl, 'officer');
  await updateCityRecord(await connectAsEditor(serverUrl), binResource, bin, { ...bin, officerUid });
  await clickSave(dialog);
  await dialog.getByText('someone else changed this').waitFor();
  return dialog;
}
