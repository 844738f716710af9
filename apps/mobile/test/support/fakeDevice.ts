import { RefreshControl } from 'react-native';
import { createStore } from 'zustand';
import { createFakeDeviceServices } from '../../dev/createFakeDeviceServices';
import { fakeSettingsSchema } from '../../dev/fakes/fakeSettings';
import { guestConnection } from './api';

/** A PNG image of one pixel. */
export const PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/**
 * Fake device services with the handles that tests need. To inject a network fault, replace `interceptRequest`.
 * It receives a line such as "POST /photos", and a function that sends the request.
 */
export function createFakeDevice(settingOverrides = {}) {
  const device = {
    settings: createStore(() => fakeSettingsSchema.parse(settingOverrides)),
    disk: {},
    systemActions: [],
    /** The requests that the app has made while online. */
    requestLines: [],
    interceptRequest: (_requestLine, sendRequest) => sendRequest(),
  };

  async function fetchThroughInterceptor(url, init) {
    if (url === PHOTO_URI) return guestConnection.fetch(url);
    const requestLine = `${init.method} ${new URL(url).pathname}`;
    device.requestLines.push(requestLine);
    return device.interceptRequest(requestLine, () => guestConnection.fetch(url, init));
  }

  device.services = createFakeDeviceServices({
    settings: device.settings,
    disk: device.disk,
    apiUrl: guestConnection.baseUrl,
    fetch: fetchThroughInterceptor,
    cameraSceneUri: PHOTO_URI,
    galleryUris: [PHOTO_URI],
    RefreshControl,
    onSystemAction: (description) => device.systemActions.push(description),
  });
  return device;
}

export function failRequest() {
  throw new TypeError('Network request failed');
}

/** The server handles the request, and the app never gets the response. */
export async function dropResponse(sendRequest) {
  await (await sendRequest()).text();
  failRequest();
}

/** Applies `fault(sendRequest)` to each `targetRequestLine` request. Returns a function that removes the fault. */
export function injectFault(device, targetRequestLine, fault) {
  const { interceptRequest } = device;
  device.interceptRequest = (line, sendRequest) =>
    line === targetRequestLine ? fault(sendRequest) : interceptRequest(line, sendRequest);
  return () => {
    device.interceptRequest = interceptRequest;
  };
}
