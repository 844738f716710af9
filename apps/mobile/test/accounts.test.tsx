import { getCurrentUser, signIn, signOut } from '@civic/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { buildRegistration, createCitizen, guestConnection, PASSWORD, reportIssue, signInUser } from './support/api';
import { createFakeDevice, failRequest, injectFault } from './support/fakeDevice';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  restartApp,
  waitUntilCached,
} from './support/renderApp';

async function chooseArea() {
  await pressButton('Area: Choose an area');
  await fillField('Search by name or ward number', 'mvp');
  await pressControl('radio', /MVP Colony/);
}

async function submitRegistration({ name, mobile, email, username, password, repeatedPassword = password }) {
  await pressButton('Register');
  await fillField('Name', name);
  await fillField('Mobile number', mobile);
  await chooseArea();
  await fillField('Email', email);
  await fillField('Username', username);
  await fillField('Password', password);
  await fillField('Repeat password', repeatedPassword);
  await pressButton('Create account');
}

async function submitSignIn(identifier, password = PASSWORD) {
  await pressButton('Sign in');
  await fillField('Username or email', identifier);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitSignOut() {
  await pressControl('tab', 'Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Register' });
}

/** The fake portal knows every numbered copy of portal_user. */
function createPortalUsername() {
  return `portal_user${Math.floor(Math.random() * 1e9)}`;
}

async function submitForgotPassword(email) {
  await pressButton('Sign in');
  await fillField('Username or email', email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
}

function waitForResetCode(email) {
  return waitFor(async () => {
    const { items } = await (await guestConnection.fetch(`${guestConnection.baseUrl}/dev/mail`)).json();
    return /^\d{8}$/m.exec(items.find(({ to }) => to === email).text)[0];
  });
}

async function submitReset(code) {
  await fillField('8-digit code', code);
  await fillField('New password', 'harbour2099');
  await fillField('Repeat password', 'harbour2099');
  await pressButton('Save and sign in');
}

describe('registration', () => {
  test('acceptance check 1, Register: lands on Home, and Profile shows the entered details', async () => {
    const registration = buildRegistration({ name: 'Padma Reddy', mobile: '+91 98480 22338' });
    renderApp();

    await submitRegistration(registration);

    expect(await screen.findByText('Hello, Padma')).toBeOnTheScreen();
    await pressControl('tab', 'Profile');
    expect(await screen.findByText('Padma Reddy')).toBeOnTheScreen();
    expect(screen.getByText(registration.email)).toBeOnTheScreen();
    expect(screen.getByText('98480 22338')).toBeOnTheScreen();
  });

  test('acceptance check 2, Duplicate username: shows an error and creates no account', async () => {
    const registration = buildRegistration({ username: (await createCitizen()).user.username });
    renderApp();

    await submitRegistration(registration);

    expect(await screen.findByText('This username is taken. Try another.')).toBeOnTheScreen();
    await expect(signInUser(registration.email)).rejects.toMatchObject({ code: 'invalidCredentials' });
  });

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

describe('a portal user without a mobile number and an area', () => {
  test('is asked for them after sign-in', async () => {
    renderApp();

    await submitSignIn(createPortalUsername());
    await fillField('Mobile number', '98480 22338');
    await chooseArea();
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Hello, Padmaja' })).toBeOnTheScreen();
    expect(screen.getByText('MVP Colony, Ward 18')).toBeOnTheScreen();
  });

  test('can call the emergency number from that screen', async () => {
    const device = await renderSignedInApp(await signInUser(createPortalUsername()));

    await pressButton('Emergency? Call 112');

    expect(device.systemActions).toEqual(['openUrl tel:112']);
  });

  test('can skip to Home', async () => {
    await renderSignedInApp(await signInUser(createPortalUsername()));

    await pressButton('Not now');

    expect(await screen.findByRole('heading', { name: 'Hello, Padmaja' })).toBeOnTheScreen();
  });

  test('is reminded in Profile, not at the next launch', async () => {
    const device = await renderSignedInApp(await signInUser(createPortalUsername()));
    await screen.findByRole('button', { name: 'Not now' });

    restartApp(device);
    await pressControl('tab', 'Profile');

    expect(await screen.findByText('Officials cannot call you without a mobile number.')).toBeOnTheScreen();
  });
});

test('tells a portal user that the portal email already has an account', async () => {
  const username = createPortalUsername();
  await createCitizen({ email: `${username}@example.org` });
  renderApp();

  await submitSignIn(username);

  expect(await screen.findByText(/Sign in with that email, or reset its password/)).toBeOnTheScreen();
});

describe('password reset', () => {
  test('signs the user in with the mailed code', async () => {
    const { email } = (await createCitizen()).user;
    renderApp();

    await submitForgotPassword(email);
    await submitReset(await waitForResetCode(email));

    expect(await screen.findByText('Hello, Lakshmi')).toBeOnTheScreen();
  });

  test('gives an unknown email a neutral confirmation', async () => {
    renderApp();

    await submitForgotPassword(buildRegistration().email);

    expect(await screen.findByText(/^If \S+ has an account, a code is on its way/)).toBeOnTheScreen();
  });

  test('reports a wrong code', async () => {
    renderApp({ path: `/reset-password?email=${buildRegistration().email}` });

    await submitReset('12345678');

    expect(await screen.findByText(/^This code is wrong or no longer works/)).toBeOnTheScreen();
  });

  test('sends a new code from the Reset screen', async () => {
    const { email } = (await createCitizen()).user;
    renderApp({ path: `/reset-password?email=${email}` });

    await pressButton('Send a new code');

    expect(await waitForResetCode(email)).toHaveLength(8);
  });

  test('continues with an existing code without replacing it', async () => {
    const device = renderApp({ path: '/forgot-password' });
    await fillField('Email', 'lakshmi+city@example.org');

    await pressButton('I already have a code');

    expect(await screen.findByText(/lakshmi\+city@example\.org/)).toBeOnTheScreen();
    expect(device.requestLines).not.toContain('POST /auth/forgot');
  });

  test('returns to Sign in if the network fails after the reset', async () => {
    const { email } = (await createCitizen()).user;
    injectFault(renderApp(), 'POST /auth/login', failRequest);

    await submitForgotPassword(email);
    await submitReset(await waitForResetCode(email));

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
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
