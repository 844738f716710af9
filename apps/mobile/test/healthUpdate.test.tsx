import { createHealthUpdate, getMaxQuarantineStart, listHealthUpdates } from '@civic/contract';
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { createCitizen } from './support/api';
import { createFakeDevice, dropResponse, failRequest, injectFault } from './support/fakeDevice';
import { chooseStartDate, saveFirstUpdate, YESTERDAY } from './support/healthForm';
import {
  changeSettings,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
} from './support/renderApp';

async function createQuarantinedCitizen() {
  const citizen = await createCitizen();
  const content = { age: 42, symptoms: ['fever'], quarantineStart: YESTERDAY };
  await createHealthUpdate(citizen.connection, { id: crypto.randomUUID(), ...content });
  return citizen;
}

async function listServerEntries(citizen) {
  return (await listHealthUpdates(citizen.connection)).items;
}

async function openFormWithLatestEntry(citizen) {
  const device = await renderSignedInApp(citizen, { path: '/health-update' });
  await pressButton('Update my health');
  return device;
}

describe('saving', () => {
  test('an offline update is shown as waiting, not as received', async () => {
    const device = createFakeDevice({ network: 'offline' });
    await renderSignedInApp(await createCitizen(), { device, path: '/health-update' });

    await saveFirstUpdate();

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.queryByText('Received')).toBeNull();
  });

  test('offline updates survive a restart and arrive in order', async () => {
    const citizen = await createCitizen();
    const device = await renderSignedInApp(citizen, {
      device: createFakeDevice({ network: 'offline' }),
      path: '/health-update',
    });
    await saveFirstUpdate();
    await pressButton('Update my health');
    await fillField('Age', '43');
    await pressButton('Save update');
    await screen.findByText(/^Age 43/);

    restartApp(device, '/health-update');
    await changeSettings(device, { network: 'online' });

    await screen.findByText('Received');
    expect(await listServerEntries(citizen)).toMatchObject([{ age: 43 }, { age: 42 }]);
  });

  test('adds one entry when the first response is lost', async () => {
    const citizen = await createCitizen();
    const device = await renderSignedInApp(citizen, { path: '/health-update' });
    injectFault(device, 'GET /health-updates', failRequest);
    const removeFault = injectFault(device, 'POST /health-updates', dropResponse);
    await saveFirstUpdate();
    await screen.findByText('Waiting to send');

    removeFault();
    await pressButton('Send now');

    await screen.findByText('Received');
    expect(await listServerEntries(citizen)).toHaveLength(1);
  });

  test('a corrected update replaces one that the server refused', async () => {
    const device = createFakeDevice();
    const wrongTime = addDays(new Date(), 3);
    device.services.clock = { now: () => wrongTime };
    await renderSignedInApp(await createCitizen(), { device, path: '/health-update' });
    await saveFirstUpdate(getMaxQuarantineStart(wrongTime));
    await screen.findByText('Choose today or an earlier date.');

    await pressButton('Update my health');
    await chooseStartDate(YESTERDAY);
    await pressButton('Save update');

    await screen.findByText('Received');
    expect(screen.queryByText('Not sent')).toBeNull();
  });
});

describe('form', () => {
  test.each([
    ['Age', '౬౪', { age: 64 }],
    ['Other symptoms', 'తలనొప్పి', { otherSymptom: 'తలనొప్పి' }],
  ])('accepts Telugu script in "%s"', async (label, text, expectedFields) => {
    const citizen = await createQuarantinedCitizen();
    await openFormWithLatestEntry(citizen);

    await fillField(label, text);
    await pressButton('Save update');

    await screen.findByText('Received');
    expect((await listServerEntries(citizen))[0]).toMatchObject(expectedFields);
  });

  test.each(['', '121', '4.5'])('rejects the age "%s"', async (age) => {
    await openFormWithLatestEntry(await createQuarantinedCitizen());

    await fillField('Age', age);
    await pressButton('Save update');

    expect(await screen.findByText('Enter an age from 0 to 120.')).toBeOnTheScreen();
  });

  test('requires the quarantine start date', async () => {
    await renderSignedInApp(await createCitizen(), { path: '/health-form' });

    await fillField('Age', '42');
    await pressButton('Save update');

    expect(await screen.findByText('Choose the quarantine start date to continue.')).toBeOnTheScreen();
  });

  test('says that updates are not watched around the clock', async () => {
    await renderSignedInApp(await createCitizen(), { path: '/health-form' });

    expect(await screen.findByText(/not watched around the clock/)).toBeOnTheScreen();
  });

  test('offers a call when breathlessness is ticked', async () => {
    const device = await renderSignedInApp(await createCitizen(), { path: '/health-form' });

    await pressControl('checkbox', 'Breathlessness');
    await pressButton('Call 112');

    expect(device.systemActions).toEqual(['openUrl tel:112']);
  });

  test('restores a half-filled form after a restart', async () => {
    const device = await renderSignedInApp(await createCitizen(), { path: '/health-form' });
    await pressControl('checkbox', 'Cough');
    await fillField('Other symptoms', 'Headache');

    restartApp(device, '/health-form');

    expect(await screen.findByLabelText('Other symptoms')).toHaveDisplayValue('Headache');
    expect(screen.getByRole('checkbox', { name: 'Cough' })).toBeChecked();
  });

  test('Start over returns to the latest entry', async () => {
    await openFormWithLatestEntry(await createQuarantinedCitizen());
    await fillField('Age', '7');
    await pressButton('Back');
    await pressButton('Update my health');

    await pressButton('Start over');

    expect(await screen.findByDisplayValue('42')).toBeOnTheScreen();
  });

  test('does not restore a form that was submitted', async () => {
    await renderSignedInApp(await createCitizen(), { path: '/health-update' });
    await saveFirstUpdate();

    await pressButton('Update my health');

    await screen.findByLabelText('Age');
    expect(screen.queryByRole('button', { name: 'Start over' })).toBeNull();
  });
});

test('fills a form that opened before the history had loaded', async () => {
  await renderSignedInApp(await createQuarantinedCitizen(), { path: '/health-form' });

  expect(await screen.findByDisplayValue('42')).toBeOnTheScreen();
});
