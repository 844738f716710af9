import { focusManager, notifyManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceServicesContext } from '../../src/device/deviceServices';
import { saveSession } from '../../src/session/storedSession';
import { createFakeDevice } from './fakeDevice';

// React captures a stack trace for each element. Three frames still reach the line of a failing test.
Error.stackTraceLimit = 3;

// These are singletons, whose state would reach the next test.
afterEach(() => {
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
});

/** Starts the real routes on `device`, and returns that device. */
export function renderApp({ device = createFakeDevice(), path = '/' } = {}) {
  renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <DeviceServicesContext value={device.services}>{children}</DeviceServicesContext>,
  });
  // renderRouter turns fake timers on, under which no response from the server would arrive.
  jest.useRealTimers();
  return device;
}

export async function renderSignedInApp(session, { device = createFakeDevice(), path = '/' } = {}) {
  await saveSession(device.services, session);
  return renderApp({ device, path });
}

/** Ends the app as a killed process would, and starts it on the same storage. */
export function restartApp(device, path = '/') {
  screen.unmount();
  renderApp({ device, path });
}

export function changeSettings(device, settings) {
  return act(async () => device.settings.setState(settings));
}

/** Waits until the control exists and is enabled. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The query cache is written at most once a second. */
export function waitUntilCached(device, text) {
  return waitFor(() => expect(device.disk['storage/queryCache']).toContain(text));
}

/** Waits until no query is fetching, and the screen has rendered the last response. */
export async function waitForQueries() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  await waitFor(() => expect(client.isFetching()).toBe(0));
  await act(() => new Promise((resolve) => notifyManager.schedule(resolve)));
}
