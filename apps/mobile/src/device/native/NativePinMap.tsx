import { lightColors } from '@civic/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker } from 'react-native-maps';
import type { PinMapProps, StreetMapProps } from '../map';
import { useCanMountMap } from './useCanMountMap';
import { useMapLoadTimeout } from './useMapLoadTimeout';

/** About 400 m. */
const REGION_SPAN = { latitudeDelta: 0.004, longitudeDelta: 0.004 };

export function NativePinMap({
  initialCenter,
  pin,
  onPinChange,
  onUnavailable,
}: PinMapProps & StreetMapProps): ReactElement | null {
  const canMount = useCanMountMap();
  const handleMapLoaded = useMapLoadTimeout(onUnavailable);
  const isInteractive = onPinChange !== undefined;

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  if (!canMount) return null;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={{ latitude: initialCenter.lat, longitude: initialCenter.lng, ...REGION_SPAN }}
      // Lite mode draws one bitmap, which needs far less memory on Android.
      liteMode={!isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={handleMapLoaded}
      onPress={movePin}
      // On Google Maps a tap on a shop or landmark does not call onPress.
      onPoiClick={movePin}
    >
      {pin && (
        <Marker
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          pinColor={lightColors.primary}
          draggable={isInteractive}
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}
