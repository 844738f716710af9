import { createHealthUpdate, getMaxQuarantineStart } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { signInToConsole } from './console';

export const HEALTH_LIST_URL_PATTERN = /\/staff\/health-updates(\?|$)/;
export const HEALTH_HISTORY_URL_PATTERN = /\/staff\/health-updates\//;

export function openHealthPage(page, serverUrl, pathSuffix = '') {
  return signInToConsole(page, serverUrl, 'health_officer', `health-updates${pathSuffix}`);
}

export async function openHealthHistory(page, serverUrl, residentName) {
  await openHealthPage(page, serverUrl);
  await page.getByRole('link', { name: residentName }).click();
}

export async function searchHealthUpdates(page, search) {
  await page.getByRole('searchbox').fill(search);
  await page.keyboard.press('Enter');
}

export function saveHealthUpdate(citizen, overrides = {}) {
  const content = { age: 42, symptoms: ['fever'], quarantineStart: getMaxQuarantineStart(new Date()), ...overrides };
  return createHealthUpdate(citizen.connection, { id: randomUUID(), ...content });
}
