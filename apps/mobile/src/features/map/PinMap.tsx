import { type ReactElement, useState } from 'react';
import { useDeviceServices } from '../../device/deviceServices';
import type { PinMapProps } from '../../device/map';
import { useIsOnline } from '../../device/useIsOnline';
import { SchematicMap } from './SchematicMap';

/** The street map, or the schematic map where street tiles cannot load. It fills its parent. */
export function PinMap(props: PinMapProps): ReactElement {
  const { initialCenter, pin, onPinChange } = props;
  const { map } = useDeviceServices();
  // Read once: replacing the map at each change of a patchy connection would lose the user's pan and zoom.
  const [canLoadTiles, setCanLoadTiles] = useState(useIsOnline());

  if (map && canLoadTiles) return <map.PinMap {...props} onUnavailable={() => setCanLoadTiles(false)} />;
  return <SchematicMap initialCenter={pin ?? initialCenter} pin={pin} onPress={onPinChange} />;
}
