import { getComplaint } from '@civic/contract';
import { screen } from '@testing-library/react-native';
import { createCitizen, listServerComplaints } from './api';
import { createFakeDevice } from './fakeDevice';
import { fillField, pressButton, renderSignedInApp } from './renderApp';

export async function openFromHome(tileName, settings = {}) {
  const citizen = await createCitizen();
  const device = await renderSignedInApp(citizen, { device: createFakeDevice(settings) });
  await pressButton(tileName);
  return { citizen, device };
}

export async function waitForComplaint(citizen) {
  await screen.findByText(/^GR-/);
  const [{ id }] = await listServerComplaints(citizen);
  return getComplaint(citizen.connection, id);
}

export async function openSanitationForm() {
  const context = await openFromHome('Sanitation');
  await pressButton('Report a sanitation problem');
  await fillField('Details', 'Garbage is piled up at the corner.');
  await screen.findByRole('button', { name: 'Area: MVP Colony, Ward 18' });
  return context;
}
