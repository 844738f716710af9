import { getStaffComplaint } from '@civic/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_POSITION } from '../../dev/fakes/fakeLocation';
import { submitRegistration } from '../support/accountForms';
import { buildRegistration, createCitizen, createResolvedComplaint, signInUser } from '../support/api';
import { openFromHome, openSanitationForm, waitForComplaint } from '../support/complaintForms';
import { createFakeDevice } from '../support/fakeDevice';
import { saveFirstUpdate } from '../support/healthForm';
import { renderFilledForm, submitComplaint } from '../support/issueForm';
import { fillField, pressButton, pressControl, renderApp, renderSignedInApp } from '../support/renderApp';
import { listServerAlerts } from '../support/sos';
import { fireSosEvent, raiseDogBite, renderHome } from '../support/sosScreens';
import { createTaxpayer, listSavedNumbers, lookUpNumber, PROPERTY, PROPERTY_DESCRIPTION } from '../support/taxAccounts';

const STATUS_NAME = /^(Registered|Assigned|In progress|Resolved|Reopened|Closed)$/;

test('acceptance check 1, Register: lands on Home, and Profile shows the entered details', async () => {
  const registration = buildRegistration({ name: 'Padma Reddy', mobile: '+91 98480 22338' });
  renderApp();

  await submitRegistration(registration);

  expect(await screen.findByText('Hello, Padma')).toBeOnTheScreen();
  await pressControl('tab', 'Profile');
  expect(await screen.findByText('Padma Reddy')).toBeOnTheScreen();
  expect(screen.getByText(registration.email.replace('@', '\u200b@'))).toBeOnTheScreen();
  expect(screen.getByText('98480 22338')).toBeOnTheScreen();
});

test('acceptance check 2, Duplicate username: shows an error and creates no account', async () => {
  const registration = buildRegistration({ username: (await createCitizen()).user.username });
  renderApp();

  await submitRegistration(registration);

  expect(await screen.findByText('This username is taken. Try another.')).toBeOnTheScreen();
  await expect(signInUser(registration.email)).rejects.toMatchObject({ code: 'invalidCredentials' });
});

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

test('acceptance check 5, Report issue: shows an ID, and lists it as Registered with coordinates', async () => {
  const { citizen } = await renderFilledForm();

  const { complaintId } = await submitComplaint(citizen);

  expect(screen.getByText(/^GR-\d{4}-\d{6}$/)).toHaveTextContent(complaintId);
  await pressButton('Back to Home');
  await pressControl('tab', 'Complaints');
  const listItem = await screen.findByRole('button', { name: new RegExp(complaintId) });
  expect(listItem).toHaveTextContent(/Registered/);
  fireEvent.press(listItem);
  expect(await screen.findByText('17.74470, 83.33650')).toBeOnTheScreen();
});

test('acceptance check 6, Location denied: requires a map pin before Submit is enabled', async () => {
  await renderFilledForm(createFakeDevice({ location: 'denied' }));
  await screen.findByText('Location is not allowed');
  expect(screen.getByRole('button', { name: 'Submit complaint' })).toBeDisabled();

  await pressButton('Place a pin');
  await pressButton('Choose an area');
  await pressControl('radio', /Adarsh Nagar/);
  await pressButton('Use this spot');

  expect(await screen.findByText('Adarsh Nagar, Ward 17')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit complaint' })).toBeEnabled();
});

test("acceptance check 7, Bin scan: creates a complaint that is Assigned to the bin's officer", async () => {
  const { citizen } = await openFromHome('Scan bin');
  await pressButton(/^city bin$/i);
  await screen.findByText('Bin 18-032');

  await pressButton('Ask for clearance');

  const { id } = await waitForComplaint(citizen);
  const officer = await signInUser('officer');
  expect(await getStaffComplaint(officer.connection, id)).toMatchObject({
    status: 'Assigned',
    assignedTo: officer.user.uid,
    ...FAKE_POSITION,
  });
});

test('acceptance check 8, Sanitation photo: Submit is disabled without a photo', async () => {
  await openSanitationForm();

  expect(await screen.findByText('Add a photo to continue.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit complaint' })).toBeDisabled();
});

test('acceptance check 9, Reopen: a reason makes the status Reopened and then Assigned', async () => {
  const { citizen, path } = await createResolvedComplaint();
  await renderSignedInApp(citizen, { path });

  await pressButton('Not fixed? Reopen');
  await pressControl('radio', 'Only partly done');
  await fillField('In your own words', 'Bags are still there.');
  await pressButton('Reopen complaint');

  await screen.findByText('“Only partly done. Bags are still there.”');
  const [badgeText, ...timelineTexts] = screen.getAllByText(STATUS_NAME).map(({ props }) => props.children);
  expect(badgeText).toBe('Assigned');
  expect(timelineTexts.slice(0, 3)).toEqual(['Assigned', 'Reopened', 'Resolved']);
});

test('acceptance check 9, Reopen: the button is hidden after two reopens', async () => {
  const { citizen, path } = await createResolvedComplaint({ reopenCount: 2 });

  await renderSignedInApp(citizen, { path });

  await screen.findAllByText('“Still full.”');
  expect(screen.getByText('This complaint was reopened twice and cannot be reopened again.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Not fixed? Reopen' })).toBeNull();
});

test('acceptance check 10, SOS: a long press and Dog bite create a Sent alert with name, mobile and coordinates', async () => {
  const { citizen } = await renderHome();

  await fireSosEvent('pressIn');
  await pressButton('Dog bite');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  const [alert] = await listServerAlerts(citizen);
  expect(alert).toMatchObject({ type: 'dogBite', name: 'Lakshmi Rao', mobile: citizen.user.mobile, ...FAKE_POSITION });
  expect(screen.getByText(alert.alertId)).toBeOnTheScreen();
});

test('acceptance check 11, Offline SOS: shows the retry state and the call option', async () => {
  const { device } = await renderHome({ network: 'offline' });

  await raiseDogBite('Alert not sent yet');
  await pressButton('Call 112');

  expect(screen.getByText(/^Trying again in \d+ s$/)).toBeOnTheScreen();
  expect(device.systemActions).toEqual(['openUrl tel:112']);
});

/** FlashList positions each cell by its `index`, whatever its order in the tree. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

test('acceptance check 12, Health update: an edit shows the new values, and the history holds 2 entries', async () => {
  await renderSignedInApp(await createCitizen());
  await pressButton('Health update');
  await saveFirstUpdate();
  await screen.findByText('Received');

  await pressButton('Update my health');
  await fillField('Age', '43');
  await pressControl('checkbox', 'Fever');
  await pressControl('checkbox', 'Cough');
  await pressButton('Save update');

  await screen.findByText('Received');
  const entries = screen.getAllByRole('listitem').sort((first, second) => getRowIndex(first) - getRowIndex(second));
  expect(entries).toHaveLength(2);
  expect(entries[0]).toHaveTextContent(/[ap]m\s*Cough\s*Age 43/);
  expect(entries[1]).toHaveTextContent(/[ap]m\s*Fever\s*Age 42/);
});
