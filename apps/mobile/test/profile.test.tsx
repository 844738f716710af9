import { getCurrentUser, signIn, signOut } from '@civic/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { buildRegistration, createCitizen, guestConnection, PASSWORD, signInUser } from './support/api';
import { createFakeDevice, dropResponse, failRequest, injectFault } from './support/fakeDevice';
import {
  changeSettings,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
  waitForQueries,
} from './support/renderApp';

async function openProfile(device = createFakeDevice()) {
  const citizen = await createCitizen();
  await renderSignedInApp(citizen, { device, path: '/profile' });
  return { citizen, device };
}

async function submitName(name) {
  await pressButton('Edit details');
  await fillField('Name', name);
  await pressButton('Save');
}

async function submitEmail(email) {
  await pressButton('Change email');
  await fillField('New email', email);
  await fillField('Password', PASSWORD);
  await pressButton('Save');
}

async function submitPasswordChange({ currentPassword = PASSWORD, repeatedPassword = 'harbour2099' } = {}) {
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'harbour2099');
  await fillField('Repeat password', repeatedPassword);
  await pressButton('Save');
}

async function submitDeletion(password) {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await fillField('Password', password);
  await pressButton('Delete permanently');
}

describe('editing the details', () => {
  test('shows the change in Profile, also after a restart offline', async () => {
    const { device } = await openProfile();

    await submitName('Padma Reddy');
    await screen.findByText('Details saved');
    await changeSettings(device, { network: 'offline' });
    restartApp(device, '/profile');

    expect(await screen.findByText('Padma Reddy')).toBeOnTheScreen();
  });

  test('asks before going back discards a change', async () => {
    await openProfile();
    await pressButton('Edit details');
    await fillField('Name', 'Padma Reddy');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the entry when the network fails', async () => {
    await openProfile(createFakeDevice({ network: 'offline' }));

    await submitName('Padma Reddy');

    expect(await screen.findByText(/^Could not reach the city’s server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Padma Reddy');
  });
});

describe('changing the email', () => {
  test('shows the new email in Profile', async () => {
    const { email } = buildRegistration();
    await openProfile();

    await submitEmail(email);

    await screen.findByRole('button', { name: 'Sign out' });
    expect(screen.getByText(email.replace('@', '\u200b@'))).toBeOnTheScreen();
  });

  test('reports an email that another account has', async () => {
    const { email } = (await createCitizen()).user;
    await openProfile();

    await submitEmail(email);

    expect(await screen.findByText(/^This email already has an account/)).toBeOnTheScreen();
  });
});

describe('changing the password', () => {
  test('makes the new password work', async () => {
    const { username } = (await openProfile()).citizen.user;

    await submitPasswordChange();

    await screen.findByText('Password changed');
    const { user } = await signIn(guestConnection, { identifier: username, password: 'harbour2099' });
    expect(user.username).toBe(username);
  });

  test('reports a wrong current password without signing out', async () => {
    const { citizen, device } = await openProfile();

    await submitPasswordChange({ currentPassword: 'incorrect' });

    expect(await screen.findByText('This password is not right.')).toBeOnTheScreen();
    expect(device.disk['secure/session.token']).toBe(citizen.token);
  });

  test('reports new passwords that differ', async () => {
    await openProfile();

    await submitPasswordChange({ repeatedPassword: 'different1' });

    expect(await screen.findByText('The two passwords are not the same.')).toBeOnTheScreen();
  });
});

test('a language chosen offline reaches the server on reconnection', async () => {
  const { citizen, device } = await openProfile(createFakeDevice({ network: 'offline' }));
  await pressControl('radio', 'తెలుగు');
  await screen.findByRole('button', { name: 'సైన్ అవుట్' });

  await changeSettings(device, { network: 'online' });

  await waitFor(async () => expect((await getCurrentUser(citizen.connection)).language).toBe('te'));
});

test('the privacy notice opens offline', async () => {
  await openProfile(createFakeDevice({ network: 'offline' }));

  await pressButton('Privacy notice');

  expect(await screen.findByText(/no advertising/)).toBeOnTheScreen();
});

describe('deleting the account', () => {
  test('deletes it on the server', async () => {
    const { citizen } = await openProfile();

    await submitDeletion(PASSWORD);

    await screen.findByText('Your account is deleted');
    await expect(signInUser(citizen.user.email)).rejects.toMatchObject({ code: 'invalidCredentials' });
  });

  test('removes it from the phone', async () => {
    const { citizen, device } = await openProfile();

    await submitDeletion(PASSWORD);

    await screen.findByRole('button', { name: 'Register' });
    expect(JSON.stringify(device.disk)).not.toContain(citizen.user.uid);
  });

  test('removes it from the phone at the next start if the response was lost', async () => {
    const { citizen, device } = await openProfile();
    const fault = jest.fn(dropResponse);
    injectFault(device, 'POST /auth/delete-account', fault);
    await device.services.storage.setItem(`user.${citizen.user.uid}.form.healthUpdate`, '{}');
    await submitDeletion(PASSWORD);
    await waitFor(() => expect(fault.mock.results[0].value).rejects.toThrow());

    restartApp(device);

    await screen.findByRole('button', { name: 'Register' });
    expect(JSON.stringify(device.disk)).not.toContain(citizen.user.uid);
  });

  test('keeps the data at a later revocation if the request never arrived', async () => {
    const { citizen, device } = await openProfile();
    const formKey = `user.${citizen.user.uid}.form.healthUpdate`;
    await device.services.storage.setItem(formKey, '{}');
    await screen.findByText('Lakshmi Rao');
    // The first profile response would clear the marker too.
    await waitForQueries();
    injectFault(device, 'POST /auth/delete-account', failRequest);
    await submitDeletion(PASSWORD);
    await waitFor(() => expect(JSON.stringify(device.disk)).toContain('isDeletionPending'));
    await changeSettings(device, { network: 'offline' });
    // Only a stale profile is requested again.
    const dateNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
    await changeSettings(device, { network: 'online' });
    dateNow.mockRestore();
    await waitFor(() => expect(JSON.stringify(device.disk)).not.toContain('isDeletionPending'));

    await signOut(citizen.connection);
    restartApp(device);

    await screen.findByRole('button', { name: 'Register' });
    expect(await device.services.storage.getItem(formKey)).toBe('{}');
  });

  test('needs the password', async () => {
    await openProfile();

    await submitDeletion('incorrect');

    expect(await screen.findByText('This password is not right.')).toBeOnTheScreen();
  });
});

describe("an official's Profile", () => {
  beforeEach(async () => {
    await renderSignedInApp(await signInUser('officer'), { path: '/official-profile' });
  });

  test('has no buttons but Back, Change password and Sign out', async () => {
    await screen.findByRole('radio', { name: 'తెలుగు' });

    expect(screen.getAllByRole('button', { name: /^(Back|Change password|Sign out)$/ })).toHaveLength(3);
    expect(screen.getAllByRole('button')).toHaveLength(3);
  });

  test('lists the wards', async () => {
    const { user } = await signInUser('officer');

    expect(await screen.findByText(user.wardNos.join(', '))).toBeOnTheScreen();
  });

  test('opens Change password', async () => {
    await pressButton('Change password');

    expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
  });
});
