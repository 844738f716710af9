import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCitizen } from '../support/api';
import { dropResponse, injectFault } from '../support/fakeDevice';
import { changeSettings, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import {
  createTaxpayer,
  listSavedNumbers,
  lookUpNumber,
  PROPERTY,
  PROPERTY_DESCRIPTION,
  VACANT_LAND,
} from '../support/taxAccounts';

describe('adding', () => {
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
    await waitFor(() => expect(screen.queryByText(PROPERTY_DESCRIPTION)).not.toBeOnTheScreen());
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
