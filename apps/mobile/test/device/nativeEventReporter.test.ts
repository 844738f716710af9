import { File } from 'expo-file-system';
import { createNativeEventReporter } from '../../src/device/native/nativeEventReporter';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));

const defaultHandler = ErrorUtils.getGlobalHandler();

afterEach(() => ErrorUtils.setGlobalHandler(defaultHandler));

test.each([undefined, ''])('is off if the address is %j', (url) => {
  expect(createNativeEventReporter(url)).toBeNull();
  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});

test("stores a fatal error before React Native's handler ends the process", () => {
  const calls = [];
  const error = new Error('Failure');
  File.mockImplementation(() => ({ write: (text) => calls.push(JSON.parse(text).items[0].event.kind) }));
  ErrorUtils.setGlobalHandler((...parameters) => calls.push(parameters));
  createNativeEventReporter('https://monitoring.example.org/events');

  ErrorUtils.reportFatalError(error);

  expect(calls).toEqual(['fatal', [error, true]]);
});
