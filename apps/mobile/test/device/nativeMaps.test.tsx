import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { createNativeMap } from '../../src/device/native/nativeMap';
import { NativeMarkerMap } from '../../src/device/native/NativeMarkerMap';
import { NativePinMap } from '../../src/device/native/NativePinMap';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {},
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const IS_ANDROID = Platform.OS === 'android';
const CAMERA = { lat: 17.7, lng: 83.3, zoom: 14 };

afterEach(() => jest.useRealTimers());

function fireMapEvent(eventName, event) {
  fireEvent(screen.UNSAFE_getByType(MapView), eventName, event);
}

test.each([
  { executionEnvironment: 'standalone', hasGoogleMapsKey: true, hasMap: true },
  { executionEnvironment: 'standalone', hasGoogleMapsKey: false, hasMap: !IS_ANDROID },
  { executionEnvironment: 'storeClient', hasGoogleMapsKey: false, hasMap: true },
])('decides whether a street map can be mounted: %j', ({ executionEnvironment, hasGoogleMapsKey, hasMap }) => {
  Object.assign(Constants, { executionEnvironment, expoConfig: { extra: { hasGoogleMapsKey } } });

  expect(createNativeMap() !== null).toBe(hasMap);
});

describe('the pin map', () => {
  function renderPinMap() {
    const handlers = { onPinChange: jest.fn(), onUnavailable: jest.fn() };
    jest.useFakeTimers();
    render(<NativePinMap initialCenter={CAMERA} pin={null} {...handlers} />);
    return handlers;
  }

  test.each(['press', 'poiClick'])('moves the pin at a %s event', (eventName) => {
    const { onPinChange } = renderPinMap();

    fireMapEvent(eventName, { nativeEvent: { coordinate: { latitude: 17.8, longitude: 83.4 } } });

    expect(onPinChange).toHaveBeenCalledWith({ lat: 17.8, lng: 83.4 });
  });

  test('times out after 25 s only on Android, because Apple Maps reports no load', () => {
    const { onUnavailable } = renderPinMap();

    act(() => jest.advanceTimersByTime(25_000));

    expect(onUnavailable).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
  });

  test('does not time out once it has loaded', () => {
    const { onUnavailable } = renderPinMap();

    fireMapEvent('mapLoaded');
    act(() => jest.advanceTimersByTime(25_000));

    expect(onUnavailable).not.toHaveBeenCalled();
  });
});

describe('the marker map', () => {
  function renderMarkerMap() {
    const [animateToRegion, onCameraChange] = [jest.fn(), jest.fn()];
    render(
      <NativeMarkerMap camera={CAMERA} markers={[]} insets={{ top: 60, bottom: 20 }} onCameraChange={onCameraChange} />,
      {
        createNodeMock: () => ({ animateToRegion }),
      },
    );
    return { animateToRegion, onCameraChange };
  }

  test('has no padding until it is ready', () => {
    renderMarkerMap();

    expect(screen.UNSAFE_getByType(MapView).props.mapPadding).toBeUndefined();
  });

  test('reports the camera that it was moved to', () => {
    const { animateToRegion, onCameraChange } = renderMarkerMap();
    fireMapEvent('mapReady');

    fireMapEvent('regionChangeComplete', animateToRegion.mock.lastCall[0]);

    expect(onCameraChange).toHaveBeenCalledWith(CAMERA);
  });

  test.each([
    { isMotionReduced: false, durationMs: 300 },
    { isMotionReduced: true, durationMs: 0 },
  ])('moves in $durationMs ms if reduced motion is $isMotionReduced', ({ isMotionReduced, durationMs }) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    const { animateToRegion } = renderMarkerMap();

    fireMapEvent('mapReady');

    expect(animateToRegion).toHaveBeenCalledWith(expect.anything(), durationMs);
  });
});
