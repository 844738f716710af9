import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from './fakeDevice';
import { pressButton, renderSignedInApp } from './renderApp';
import { createSosCitizen, installAdjustableClock } from './sos';

export async function renderHome(settings = {}) {
  const citizen = await createSosCitizen();
  const device = createFakeDevice(settings);
  const advanceClock = installAdjustableClock(device);
  await renderSignedInApp(citizen, { device });
  await screen.findByText('Hello, Lakshmi');
  return { citizen, device, advanceClock };
}

export function fireSosEvent(eventName, event) {
  return act(async () => fireEvent(screen.getByRole('button', { name: 'Emergency SOS' }), eventName, event));
}

export function activateWithScreenReader() {
  return fireSosEvent('accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

export async function raiseDogBite(expectedTitle) {
  await activateWithScreenReader();
  await pressButton('Dog bite');
  await findHeading(expectedTitle);
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export function setInForeground(isInForeground) {
  return act(async () => focusManager.setFocused(isInForeground));
}
