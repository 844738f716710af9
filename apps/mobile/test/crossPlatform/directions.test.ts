import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createCitizen, createOfficer, reportIssue } from '../support/api';
import { assignToOfficer } from '../support/assignment';
import { changeSettings, pressButton, renderSignedInApp } from '../support/renderApp';

const MAP_URL = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  android: 'https://www.google.com/maps/dir/?api=1&destination=',
});

test("hands the position of a task opened offline to the platform's map app", async () => {
  const officer = await createOfficer();
  await assignToOfficer(await reportIssue(await createCitizen()), officer);
  const device = await renderSignedInApp(officer);
  await screen.findByText('Garbage not collected');
  await changeSettings(device, { network: 'offline' });
  await pressButton(/Garbage not collected/);
  await screen.findByText('The citizen wrote');

  await pressButton('Directions');

  expect(device.systemActions).toEqual([`openUrl ${MAP_URL}17.7431,83.3381`]);
});
