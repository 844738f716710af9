import { screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { createCitizen, listServerComplaints } from './api';
import { createFakeDevice } from './fakeDevice';
import { fillField, pressButton, pressControl, renderSignedInApp } from './renderApp';

export const DESCRIPTION = 'Water is leaking from the main pipe.';
export const TAPPED_POSITION = { lat: 17.8112, lng: 83.3645 };

/** Opens Report issue from Home, and enters a category and a description. */
export async function renderFilledForm(device = createFakeDevice()) {
  const citizen = await createCitizen();
  await renderSignedInApp(citizen, { device });
  await pressButton('Report issue');
  await pressControl('radio', 'Water leak');
  await fillField('What is wrong?', DESCRIPTION);
  return { citizen, device };
}

export async function submitComplaint(citizen) {
  await pressButton('Submit complaint');
  await screen.findByText('Complaint registered');
  return (await listServerComplaints(citizen))[0];
}

export function createDeviceWithStreetMap() {
  const device = createFakeDevice();
  const PinMap = jest.fn(({ onPinChange }) => (
    <Pressable role="button" aria-label="Street map" onPress={() => onPinChange(TAPPED_POSITION)} />
  ));
  device.services.map = { PinMap };
  return { device, PinMap };
}
