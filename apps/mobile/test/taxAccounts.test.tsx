import { buildTaxSummary, createTaxAccount, getTaxSummary } from '@civic/contract';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { createCitizen } from './support/api';
import { createFakeDevice, dropResponse, failRequest, injectFault } from './support/fakeDevice';
import {
  changeSettings,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
  waitUntilCached,
} from './support/renderApp';

// Loads the source, as Metro does. Jest resolves the CommonJS build, in which Babel finds only some of the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const PROPERTY = { type: 'property', assessmentNo: '1234567890' };
const VACANT_LAND = { type: 'vacantLand', assessmentNo: '2045518830' };
const PROPERTY_DESCRIPTION = '1234567890 · A. Citizen';
const SUMMARY_REQUEST = 'GET /tax-accounts/summary';

async function createTaxpayer(...keys) {
  const citizen = await createCitizen();
  for (const key of keys) await createTaxAccount(citizen.connection, key);
  return citizen;
}

async function listSavedNumbers(citizen) {
  return (await getTaxSummary(citizen.connection)).items.map(({ assessmentNo }) => assessmentNo);
}

async function lookUpNumber(assessmentNo) {
  await fillField('Assessment number', assessmentNo);
  await pressButton('Find account');
}

/** Merges `getChanges(account)` into the first account of each summary that `device` receives. */
function overrideFirstAccount(device, getChanges) {
  injectFault(device, SUMMARY_REQUEST, async (sendRequest) => {
    const [account, ...otherAccounts] = (await (await sendRequest()).json()).items;
    const summary = buildTaxSummary([{ ...account, ...getChanges(account) }, ...otherAccounts]);
    return { status: 200, text: async () => JSON.stringify(summary) };
  });
  return device;
}

async function restartOfflineAfter(hourCount, path) {
  const device = await renderSignedInApp(await createTaxpayer(PROPERTY));
  await waitUntilCached(device, PROPERTY.assessmentNo);
  await changeSettings(device, { network: 'offline' });
  device.services.clock = { now: () => addHours(new Date(), hourCount) };
  restartApp(device, path);
}

function expectTaxDueText(expectedText) {
  return waitFor(() => expect(screen.getByRole('button', { name: /Tax due/ })).toHaveTextContent(expectedText));
}

describe('adding', () => {
  test('acceptance check 3, Add account: 1234567890 is listed, and the summary shows its dues with a total', async () => {
    await renderSignedInApp(await createCitizen());
    await pressButton('Accounts');
    await screen.findByText('Add your first tax account');

    await pressButton('Add account');
    await lookUpNumber('1234567890');
    await pressButton('Yes, save account');

    expect(await screen.findByText(PROPERTY_DESCRIPTION)).toBeOnTheScreen();
    await pressButton('Account summary');
    expect(await screen.findByText('Total due on 1 account')).toBeOnTheScreen();
    expect(screen.getAllByText('₹4,210')).toHaveLength(2);
  });

  test('acceptance check 4, Duplicate account: adding a saved number again is rejected', async () => {
    const citizen = await createTaxpayer(PROPERTY);
    await renderSignedInApp(citizen, { path: '/add-tax-account' });

    await lookUpNumber('1234567890');

    expect(await screen.findByText('You have already saved this account.')).toBeOnTheScreen();
    expect(await listSavedNumbers(citizen)).toEqual(['1234567890']);
  });

  test("shows the owner's name before anything is saved", async () => {
    const citizen = await createCitizen({ name: 'Ravi Teja' });
    await renderSignedInApp(citizen, { path: '/add-tax-account' });

    await pressControl('radio', 'Vacant land tax');
    await lookUpNumber('20455 18830');

    expect(await screen.findByText('Lakshmi Rao')).toBeOnTheScreen();
    expect(await listSavedNumbers(citizen)).toEqual([]);
  });

  test('keeps the confirmation open when the keyboard closes', async () => {
    await renderSignedInApp(await createCitizen(), { path: '/add-tax-account' });
    const numberField = await screen.findByLabelText('Assessment number');
    await lookUpNumber('1234567890');
    await screen.findByText('A. Citizen');

    await act(async () => fireEvent(numberField, 'blur'));

    expect(screen.getByText('A. Citizen')).toBeOnTheScreen();
  });

  test.each([
    ['12345', 'Enter the 10-digit assessment number from your bill.'],
    ['9999999999', 'The city has no account with this number. Check the number and the tax type.'],
  ])('explains at the field why %s cannot be added', async (assessmentNo, expectedMessage) => {
    await renderSignedInApp(await createCitizen(), { path: '/add-tax-account' });

    await lookUpNumber(assessmentNo);

    await screen.findByText(expectedMessage);
    expect(screen.getByLabelText('Assessment number')).toHaveProp('accessibilityHint', expectedMessage);
  });

  test('says that the tax system is unavailable', async () => {
    const device = await renderSignedInApp(await createCitizen(), { path: '/add-tax-account' });
    const body = JSON.stringify({ error: { code: 'serviceUnavailable', message: '' } });
    injectFault(device, 'POST /tax-accounts/lookup', () => ({ status: 503, text: async () => body }));

    await lookUpNumber('1234567890');

    expect(await screen.findByText(/^The city’s tax system is not answering/)).toBeOnTheScreen();
  });

  test('lists an account whose response was lost', async () => {
    const device = await renderSignedInApp(await createCitizen(), { path: '/tax-accounts' });
    injectFault(device, 'POST /tax-accounts', dropResponse);
    await pressButton('Add account');
    await lookUpNumber('1234567890');
    await pressButton('Yes, save account');
    await screen.findByText(/Could not reach the city’s server/);

    await pressButton('Close');
    await pressButton('Back');

    expect(await screen.findByText(PROPERTY_DESCRIPTION)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('the bin button deletes the account', async () => {
    const citizen = await createTaxpayer(PROPERTY, VACANT_LAND);
    await renderSignedInApp(citizen, { path: '/tax-accounts' });

    await pressButton('Delete account 1234567890');

    await screen.findByText('Account 1234567890 deleted.');
    expect(screen.queryByText(PROPERTY_DESCRIPTION)).toBeNull();
    expect(await listSavedNumbers(citizen)).toEqual(['2045518830']);
  });

  test('Undo restores the account', async () => {
    const citizen = await createTaxpayer(PROPERTY);
    await renderSignedInApp(citizen, { path: '/tax-accounts' });
    await pressButton('Delete account 1234567890');

    await pressButton('Undo');

    expect(await screen.findByText(PROPERTY_DESCRIPTION)).toBeOnTheScreen();
    expect(await listSavedNumbers(citizen)).toEqual(['1234567890']);
  });

  test('keeps the account and says why when the phone is offline', async () => {
    const device = await renderSignedInApp(await createTaxpayer(PROPERTY), { path: '/tax-accounts' });
    await screen.findByText(PROPERTY_DESCRIPTION);
    await changeSettings(device, { network: 'offline' });

    await pressButton('Delete account 1234567890');

    expect(await screen.findByText(/Could not reach the city’s server/)).toBeOnTheScreen();
    expect(screen.getByText(PROPERTY_DESCRIPTION)).toBeOnTheScreen();
  });
});

describe('summary', () => {
  test('labels a cached bill as stale after 24 hours offline', async () => {
    await restartOfflineAfter(25, '/tax-summary');

    expect(await screen.findByRole('button', { name: /1234567890/ })).toHaveTextContent(/₹4,210.*Stale/);
  });

  test('does not label a younger cached bill as stale', async () => {
    await restartOfflineAfter(23, '/tax-summary');

    expect(await screen.findByRole('button', { name: /1234567890/ })).not.toHaveTextContent(/Stale/);
  });

  test('marks a bill that the tax system did not refresh', async () => {
    const device = overrideFirstAccount(createFakeDevice(), () => ({ billStatus: 'unavailable' }));

    await renderSignedInApp(await createTaxpayer(PROPERTY), { device, path: '/tax-summary' });

    expect(await screen.findByRole('button', { name: /1234567890/ })).toHaveTextContent(/₹4,210.*Not refreshed/);
  });

  test('shows a credit as an advance payment with nothing due', async () => {
    const device = overrideFirstAccount(createFakeDevice(), ({ bill }) => ({ bill: { ...bill, outstanding: -500 } }));

    await renderSignedInApp(await createTaxpayer(PROPERTY), { device, path: '/tax-summary' });

    expect(await screen.findByRole('button', { name: /1234567890/ })).toHaveTextContent(/₹0₹500 paid in advance/);
  });

  test("shows a bill's due date and fetch time", async () => {
    const dueDate = '2099-03-31';
    const device = overrideFirstAccount(createFakeDevice(), ({ bill }) => ({ bill: { ...bill, dueDate } }));

    await renderSignedInApp(await createTaxpayer(PROPERTY), { device, path: '/tax-summary' });

    expect(await screen.findByRole('button', { name: /1234567890/ })).toHaveTextContent(/31 Mar 2099.*just now/);
  });

  test('says that the total lacks a bill', async () => {
    const device = overrideFirstAccount(createFakeDevice(), () => ({ billStatus: 'notFound', bill: null }));

    await renderSignedInApp(await createTaxpayer(PROPERTY, VACANT_LAND), { device, path: '/tax-summary' });

    expect(await screen.findByText('1 bill is missing from this total.')).toBeOnTheScreen();
  });
});

describe('bill detail', () => {
  test("shows each year's demand and payment in the chart and the table", async () => {
    await renderSignedInApp(await createTaxpayer(PROPERTY), { path: '/tax-summary' });

    await pressButton(/1234567890/);

    expect(await screen.findAllByLabelText('2024-25: demand ₹4,210, paid ₹0')).toHaveLength(2);
  });

  test('opens the configured payment URL unchanged', async () => {
    const device = await renderSignedInApp(await createTaxpayer(PROPERTY), { path: '/tax-summary' });
    await pressButton(/1234567890/);

    await pressButton('Pay on the city portal');

    expect(device.systemActions).toEqual(['openUrl https://pay.example.org/']);
  });

  test('refreshes on return from the portal', async () => {
    const device = await renderSignedInApp(await createTaxpayer(PROPERTY), { path: '/tax-summary' });
    await pressButton(/1234567890/);
    await pressButton('Pay on the city portal');
    focusManager.setFocused(false);
    overrideFirstAccount(device, ({ bill }) => ({ bill: { ...bill, outstanding: 0 } }));

    focusManager.setFocused(true);

    expect(await screen.findByText('All paid')).toBeOnTheScreen();
  });
});

describe('Tax due on Home', () => {
  test('opens the summary of the total that it shows', async () => {
    await renderSignedInApp(await createTaxpayer(PROPERTY, VACANT_LAND));

    await pressButton(/₹5,890/);

    expect(await screen.findByText('Total due on 2 accounts')).toBeOnTheScreen();
  });

  test('offers to add an account if there is none', async () => {
    await renderSignedInApp(await createCitizen());

    await expectTaxDueText(/Add account$/);
  });

  test('shows no amount if the summary cannot be loaded', async () => {
    const device = createFakeDevice();
    injectFault(device, SUMMARY_REQUEST, failRequest);

    await renderSignedInApp(await createTaxpayer(PROPERTY), { device });

    await expectTaxDueText(/Not available$/);
  });

  test.each([
    [/Not available$/, [PROPERTY]],
    [/₹1,680\s*Incomplete$/, [PROPERTY, VACANT_LAND]],
  ])('shows %s if the first bill is missing', async (expectedText, keys) => {
    const device = overrideFirstAccount(createFakeDevice(), () => ({ billStatus: 'notFound', bill: null }));

    await renderSignedInApp(await createTaxpayer(...keys), { device });

    await expectTaxDueText(expectedText);
  });

  test.each([
    [2, /₹4,210\s*As of \d/],
    [25, /₹4,210\s*Stale$/],
  ])('after %i hours offline shows %s', async (hourCount, expectedText) => {
    await restartOfflineAfter(hourCount, '/');

    await expectTaxDueText(expectedText);
  });
});
