import { getMaxQuarantineStart } from '@civic/contract';
import { addDays } from 'date-fns/addDays';
import { fillField, pressButton, pressControl } from './renderApp';

export const YESTERDAY = getMaxQuarantineStart(addDays(new Date(), -1));

export async function chooseStartDate(date) {
  await pressButton(/^Quarantine start date/);
  await pressControl('radio', date);
}

export async function saveFirstUpdate(quarantineStart = YESTERDAY) {
  await pressButton('Add health update');
  await fillField('Age', '42');
  await pressControl('checkbox', 'Fever');
  await chooseStartDate(quarantineStart);
  await pressButton('Save update');
}
