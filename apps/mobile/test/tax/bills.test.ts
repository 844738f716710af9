import { buildTaxSummary } from '@civic/contract';
import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { createCitizen } from '../support/api';
import { createFakeDevice, failRequest, injectFault } from '../support/fakeDevice';
import { changeSettings, pressButton, renderSignedInApp, restartApp, waitUntilCached } from '../support/renderApp';
import { createTaxpayer, PROPERTY, VACANT_LAND } from '../support/taxAccounts';

const SUMMARY_REQUEST = 'GET /tax-accounts/summary';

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
