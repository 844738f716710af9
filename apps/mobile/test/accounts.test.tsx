import { getCurrentUser, signIn, signOut } from '@civic/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { submitRegistration, submitSignIn } from './support/accountForms';
import { buildRegistration, createCitizen, guestConnection, reportIssue } from './support/api';
import { createFakeDevice } from './support/fakeDevice';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  restartApp,
  waitUntilCached,
} from './support/renderApp';

async function submitSignOut() {
  await pressControl('tab', 'Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Register' });
}

describe('registration', () => {
  test('reports passwords that differ without sending the form', async () => {
    const device = renderApp();

    await submitRegistration(buildRegistration({ repeatedPassword: 'different1' }));

    expect(await screen.findByText('The two passwords are not the same.')).toBeOnTheScreen();
    expect(device.requestLines).not.toContain('POST /auth/register');
  });

  test('keeps the entries while the privacy notice is open', async () => {
    renderApp({ path: '/register' });
    await fillField('Name', 'Padma Reddy');

    await pressButton('Privacy notice');

    expect(await screen.findByText('What neighbours see')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Padma Reddy');
  });
});

describe('sign-in', () => {
  test('keeps the token only in secure storage', async () => {
    const device = renderApp();

    await submitSignIn((await createCitizen()).user.email);
    await screen.findByText('Hello, Lakshmi');

    const token = device.disk['secure/session.token'];
    expect(Object.keys(device.disk).filter((key) => device.disk[key].includes(token))).toEqual([
      'secure/session.token',
    ]);
  });

  test('shows a generic error for wrong credentials', async () => {
    renderApp();

    await submitSignIn((await createCitizen()).user.username, 'incorrect');

    expect(await screen.findByText('The username or password is not right.')).toBeOnTheScreen();
  });

  test('asks the user to wait after too many failures', async () => {
    const { username: identifier } = (await createCitizen()).user;
    await Promise.allSettled(Array.from({ length: 10 }, () => signIn(guestConnection, { identifier, password: 'x' })));
    renderApp();

    await submitSignIn(identifier);

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  test('reports an unreachable server', async () => {
    renderApp({ device: createFakeDevice({ network: 'offline' }) });

    await submitSignIn('citizen');

    expect(await screen.findByText("Can't reach sign-in, try again")).toBeOnTheScreen();
  });
});

describe('session', () => {
  test('opens Home offline', async () => {
    await renderSignedInApp(await createCitizen(), { device: createFakeDevice({ network: 'offline' }) });

    expect(await screen.findByText('Hello, Lakshmi')).toBeOnTheScreen();
  });

  test('opens Home before any request returns', async () => {
    const device = createFakeDevice();
    device.interceptRequest = () => new Promise(() => undefined);

    await renderSignedInApp(await createCitizen(), { device });

    expect(await screen.findByRole('button', { name: 'Report issue' })).toBeEnabled();
  });

  test('shows Welcome to a guest who opens a protected route', async () => {
    renderApp({ path: '/report-issue' });

    expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
  });

  test('ignores a token that survived a reinstall', async () => {
    const device = createFakeDevice();
    device.disk['secure/session.token'] = (await createCitizen()).token;

    renderApp({ device });

    expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
  });

  test('survives a brief failure of the keystore', async () => {
    const device = createFakeDevice();
    jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keystore busy'));

    await renderSignedInApp(await createCitizen(), { device });

    expect(await screen.findByText('Hello, Lakshmi')).toBeOnTheScreen();
  });

  test('shows Welcome if the keystore has lost its key', async () => {
    const device = createFakeDevice();
    jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValue(new Error('Could not decrypt'));

    await renderSignedInApp(await createCitizen(), { device });

    expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
  });

  test('explains a revoked session on Welcome', async () => {
    const citizen = await createCitizen();
    await signOut(citizen.connection);

    await renderSignedInApp(citizen);

    expect(await screen.findByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('revokes the session on the server', async () => {
    const citizen = await createCitizen();
    await renderSignedInApp(citizen);

    await submitSignOut();

    await waitFor(() => expect(getCurrentUser(citizen.connection)).rejects.toMatchObject({ code: 'invalidSession' }));
  });

  test('removes all personal data from the phone', async () => {
    const citizen = await createCitizen();
    const complaint = await reportIssue(citizen);
    const device = await renderSignedInApp(citizen);
    await waitUntilCached(device, complaint.id);
    await pressButton('Report issue');
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await pressButton('Back');

    await submitSignOut();

    const diskText = JSON.stringify(device.disk);
    expect([citizen.token, citizen.user.uid, complaint.id].filter((value) => diskText.includes(value))).toEqual([]);
  });

  test("shows the next user none of the previous user's complaints", async () => {
    const citizen = await createCitizen();
    await reportIssue(citizen);
    await renderSignedInApp(citizen);
    await screen.findByText('Garbage not collected');
    await submitSignOut();

    await submitSignIn((await createCitizen({ name: 'Ravi Teja' })).user.username);

    await screen.findByText('Hello, Ravi');
    expect(screen.queryByText('Garbage not collected')).toBeNull();
  });
});

describe('Welcome', () => {
  test('keeps the chosen language after a restart', async () => {
    const device = renderApp();
    await pressControl('radio', 'తెలుగు');
    await screen.findByRole('button', { name: 'నమోదు' });

    restartApp(device);

    expect(await screen.findByRole('button', { name: 'నమోదు' })).toBeOnTheScreen();
  });

  test('starts in Telugu on a Telugu phone', async () => {
    const device = createFakeDevice();
    device.services.system.getLanguageCode = () => 'te';

    renderApp({ device });

    expect(await screen.findByRole('button', { name: 'నమోదు' })).toBeOnTheScreen();
  });

  test('dials the built-in emergency number offline', async () => {
    const device = renderApp({ device: createFakeDevice({ network: 'offline' }) });

    await pressButton('Emergency? Call 112');

    expect(device.systemActions).toEqual(['openUrl tel:112']);
  });
});
