import { createTaxAccount, getTaxSummary } from '@civic/contract';
import { createCitizen } from './api';
import { fillField, pressButton } from './renderApp';

export const PROPERTY = { type: 'property', assessmentNo: '1234567890' };
export const VACANT_LAND = { type: 'vacantLand', assessmentNo: '2045518830' };
export const PROPERTY_DESCRIPTION = '1234567890 · A. Citizen';

export async function createTaxpayer(...keys) {
  const citizen = await createCitizen();
  for (const key of keys) await createTaxAccount(citizen.connection, key);
  return citizen;
}

export async function listSavedNumbers(citizen) {
  return (await getTaxSummary(citizen.connection)).items.map(({ assessmentNo }) => assessmentNo);
}

export async function lookUpNumber(assessmentNo) {
  await fillField('Assessment number', assessmentNo);
  await pressButton('Find account');
}
