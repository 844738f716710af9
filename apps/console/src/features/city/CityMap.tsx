import { type Area, type Coordinates, findNearestArea, formatCoordinates, getDistanceM } from '@civic/contract';
import type { Icon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { BaseMap } from './BaseMap';
import classes from './CityMap.module.css';
import { useAreas } from './queries';

const NEIGHBOUR_DISTANCE_M = 2_000;
const MIN_NEIGHBOUR_COUNT = 3;

interface CityMapProps {
  label: string;
  pinPosition: Coordinates;
  pinIcon: Icon;
}

export function CityMap({ label, pinPosition, pinIcon }: CityMapProps): ReactElement {
  const areas = useAreas();
  const zoom = getInitialZoom(areas, pinPosition);
  return (
    <div role="group" aria-label={label}>
      {/* The key fits the map again if the areas load late, or an edit moves the pin. */}
      <BaseMap
        key={`${zoom} ${formatCoordinates(pinPosition)}`}
        className={classes.inset}
        initialCenter={pinPosition}
        initialZoom={zoom}
        pinPosition={pinPosition}
        pinIcon={pinIcon}
        highlightedArea={findNearestArea(areas, pinPosition)}
      />
    </div>
  );
}

/** Zooms out where areas are sparse, so that some of their names are in view. */
function getInitialZoom(areas: Area[], position: Coordinates): number {
  const neighbourCount = areas.filter((area) => getDistanceM(area, position) <= NEIGHBOUR_DISTANCE_M).length;
  return neighbourCount >= MIN_NEIGHBOUR_COUNT ? 13 : 12;
}
