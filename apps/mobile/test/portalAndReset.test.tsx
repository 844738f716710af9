import { screen } from '@testing-library/react-native';
import { chooseArea, submitSignIn } from './support/accountForms';
import { buildRegistration, createCitizen, signInUser, waitForResetCode } from './support/api';
import { failRequest, injectFault } from './support/fakeDevice';
import { fillField, pressButton, pressControl, renderApp, renderSignedInApp, restartApp } from './support/renderApp';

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

async function submitReset(code) {
  await fillField('8-digit code', code);
  await fillField('New password', 'harbour2099');
  await fillField('Repeat password', 'harbour2099');
  await pressButton('Save and sign in');
}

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

  test('is led from the sanitation feed to the choice of an area', async () => {
    await renderSignedInApp(await signInUser(createPortalUsername()));
    await pressButton('Not now');
    await pressButton('Sanitation');

    await pressButton('Choose your area');
    await fillField('Mobile number', '98480 22338');
    await chooseArea();
    await pressButton('Save');

    expect(await screen.findByText('Sanitation in MVP Colony')).toBeOnTheScreen();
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

    expect(await screen.findByText(/lakshmi\+city\u200b@example\.org/)).toBeOnTheScreen();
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
