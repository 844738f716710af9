import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useDeviceServices } from '../../device/deviceServices';
import type { PinMapProps } from '../../device/map';
import { useIsOnline } from '../../device/useIsOnline';
import { useColors } from '../../ui/theme';
import { SchematicMap } from './SchematicMap';
import { convertToViewPoint, type Point } from './viewport';

const PIN_SIZE = { width: 34, height: 42 };

/** The street map, or the schematic map where street tiles cannot load. It fills its parent. */
export function PinMap(props: PinMapProps): ReactElement {
  const { initialCenter, pin, onPinChange } = props;
  const { map } = useDeviceServices();
  // Read once: replacing the map at each change of a patchy connection would lose the user's pan and zoom.
  const [canLoadTiles, setCanLoadTiles] = useState(useIsOnline());

  if (map && canLoadTiles) return <map.PinMap {...props} onUnavailable={() => setCanLoadTiles(false)} />;
  return (
    <SchematicMap
      initialCenter={pin ?? initialCenter}
      highlight={pin}
      onPress={onPinChange}
      renderMarkers={(viewport) => pin && <PinMarker tip={convertToViewPoint(viewport, pin)} />}
    />
  );
}

function PinMarker({ tip }: { tip: Point }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.marker, { left: tip.x - PIN_SIZE.width / 2, top: tip.y - PIN_SIZE.height }]}>
      <Svg {...PIN_SIZE}>
        <Path
          d="M17 41C9 33 2 25 2 16a15 15 0 0 1 30 0c0 9-7 17-15 25z"
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
        />
        <Circle cx={17} cy={16} r={5.5} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', pointerEvents: 'none' } });
