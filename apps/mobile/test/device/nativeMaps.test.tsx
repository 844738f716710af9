import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import { AppState, Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { createNativeMap } from '../../src/device/native/nativeMap';
import { NativeMarkerMap } from '../../src/device/native/NativeMarkerMap';
import { NativePinMap } from '../../src/device/native/NativePinMap';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {},
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const IS_ANDROID = Platform.OS === 'android';
const CAMERA = { lat: 17.7, lng: 83.3, zoom: 14 };

beforeEach(() => void useIsFocused.mockReturnValue(true));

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

  test('is not mounted on a covered Android screen', () => {
    useIsFocused.mockReturnValue(false);

    renderPinMap();

    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(IS_ANDROID ? 0 : 1);
  });

  test('does not time out on a covered screen', () => {
    useIsFocused.mockReturnValue(false);
    const { onUnavailable } = renderPinMap();

    act(() => jest.advanceTimersByTime(25_000));

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test('does not time out while the app is in the background', () => {
    const { onUnavailable } = renderPinMap();
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

    act(() => onAppStateChange('background'));
    act(() => jest.advanceTimersByTime(25_000));

    expect(onUnavailable).not.toHaveBeenCalled();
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
    const props = { camera: CAMERA, markers: [], insets: { top: 60, bottom: 20 }, onCameraChange };
    render(<NativeMarkerMap {...props} />, { createNodeMock: () => ({ animateToRegion }) });

    function updateMap({ isFocused = true, ...changedProps }) {
      useIsFocused.mockReturnValue(isFocused);
      screen.rerender(<NativeMarkerMap {...props} {...changedProps} />);
    }
    return { animateToRegion, onCameraChange, updateMap };
  }

  function renderPannedMap(center) {
    const map = renderMarkerMap();
    fireMapEvent('mapReady');
    fireMapEvent('regionChangeComplete', { ...center, longitudeDelta: 0.1 });
    return map;
  }

  function createMarkers(keys) {
    return keys.map((key) => ({ key, label: key, position: CAMERA }));
  }

  test('adds markers only after the mounted ones, which keep their order', () => {
    const { updateMap } = renderMarkerMap();
    updateMap({ markers: createMarkers(['a', 'b', 'c']) });
    updateMap({ markers: createMarkers(['b', 'c']) });

    updateMap({ markers: createMarkers(['d', 'c', 'a', 'b']) });

    const labels = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['b', 'c', 'd', 'a']);
  });

  test('is not mounted on a covered Android screen', () => {
    renderMarkerMap().updateMap({ isFocused: false });

    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(IS_ANDROID ? 0 : 1);
  });

  test('opens where the user left it when its screen returns', () => {
    const center = { latitude: 17.8, longitude: 83.4 };
    const { updateMap } = renderPannedMap(center);

    updateMap({ isFocused: false });
    updateMap({ isFocused: true });

    expect(screen.UNSAFE_getByType(MapView).props.initialRegion).toMatchObject(center);
  });

  test('has no padding after Android has remounted it', () => {
    const { updateMap } = renderMarkerMap();
    fireMapEvent('mapReady');

    updateMap({ isFocused: false });
    updateMap({ isFocused: true });

    expect(screen.UNSAFE_getByType(MapView).props.mapPadding?.top).toBe(IS_ANDROID ? undefined : 60);
  });

  test('moves to a new camera after a pan', () => {
    const { animateToRegion, updateMap } = renderPannedMap({ latitude: 17.8, longitude: 83.4 });

    updateMap({ camera: { lat: 17.6, lng: 83.2, zoom: 14 } });

    expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 17.6, longitude: 83.2 });
  });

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
