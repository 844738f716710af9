import { screen } from '@testing-library/react-native';
import { createCitizen } from './support/api';
import { TAPPED_POSITION } from './support/issueForm';
import { fillField, pressButton, pressControl, renderSignedInApp, restartApp } from './support/renderApp';

const RESTORED_NOTICE = 'We kept what you had started.';
const GPS_AREA_NAME = 'Area: MVP Colony, Ward 18';

async function renderForm(path) {
  const device = await renderSignedInApp(await createCitizen(), { path });
  return { device, restartForm: () => restartApp(device, path) };
}

async function renderSanitationForm() {
  const testContext = await renderForm('/report-sanitation');
  await screen.findByRole('button', { name: GPS_AREA_NAME });
  return testContext;
}

test('restores a category that is the only input', async () => {
  const { restartForm } = await renderForm('/service-request');
  await pressControl('radio', 'New drain');

  restartForm();

  expect(await screen.findByRole('radio', { name: 'New drain' })).toBeChecked();
});

test.each([
  ['Name', 'Padma Reddy'],
  ['Mobile number', '9848022338'],
])('restores an edited "%s" that is the only input', async (label, text) => {
  const { restartForm } = await renderSanitationForm();
  await fillField(label, text);

  restartForm();

  expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
});

test('restores a picked area that is the only input', async () => {
  const { restartForm } = await renderSanitationForm();
  await pressButton(GPS_AREA_NAME);
  await pressControl('radio', /Abid Nagar/);

  restartForm();

  expect(await screen.findByRole('button', { name: 'Area: Abid Nagar, Ward 44' })).toBeOnTheScreen();
});

test('gives a restored form without text, photo or pin the current position', async () => {
  const { device, restartForm } = await renderSanitationForm();
  await fillField('Mobile number', '9848022338');
  device.services.location.getCurrentFix = async () => ({ ...TAPPED_POSITION, accuracyM: 5 });

  restartForm();

  expect(await screen.findByRole('button', { name: 'Area: Madhurawada, Ward 7' })).toBeOnTheScreen();
});

test('does not restore values that only the app filled in', async () => {
  const { restartForm } = await renderSanitationForm();

  restartForm();

  await screen.findByRole('button', { name: GPS_AREA_NAME });
  expect(screen.queryByText(RESTORED_NOTICE)).toBeNull();
});

test('opens the scanner after a scan without input', async () => {
  const { restartForm } = await renderForm('/scan-bin');
  await pressButton(/^city bin$/i);
  await screen.findByText('Bin 18-032');

  restartForm();

  expect(await screen.findByText('Point the camera at the QR code on the bin.')).toBeOnTheScreen();
});
