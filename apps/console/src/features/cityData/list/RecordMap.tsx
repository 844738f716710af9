import { type Coordinates, formatCoordinates } from '@civic/contract';
import type { Icon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { CityMap } from '../../city/CityMap';

export function RecordMap({ position, icon }: { position: Coordinates; icon: Icon }): ReactElement {
  // The key centres the map again when an edit moves the pin.
  return <CityMap key={formatCoordinates(position)} label="Map" pinPosition={position} pinIcon={icon} />;
}
