import { createTaxAccount, getTaxSummary } from '@civic/contract';
import { createCitizen } from './users';

/** Creates a citizen who has saved an account for each of `keys`. */
export async function createTaxpayer(testServer, keys) {
  const citizen = await createCitizen(testServer);
  const accounts = [];
  for (const key of keys) accounts.push(await createTaxAccount(citizen.connection, key));
  return { ...citizen, accounts };
}

export async function listSavedAccounts(connection) {
  return (await getTaxSummary(connection)).items;
}

/** Makes the fake tax system answer for `key` with the result of `getAnswer(originalAssessment)`. */
export function overrideAssessment({ taxSystem }, key, getAnswer) {
  const { findAssessment } = taxSystem;
  taxSystem.findAssessment = async (requestedKey) => {
    const assessment = await findAssessment(requestedKey);
    return requestedKey.assessmentNo === key.assessmentNo ? getAnswer(assessment) : assessment;
  };
}
