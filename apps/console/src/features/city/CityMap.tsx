import { type Area, type Coordinates, findNearestArea, getDistanceM } from '@civic/contract';
import type { Icon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { BaseMap } from './BaseMap';
import classes from './CityMap.module.css';
import { HtmlMarker } from './HtmlMarker';
import { useAreas } from './queries';

const NEIGHBOUR_DISTANCE_M = 2_000;
const MIN_NEIGHBOUR_COUNT = 3;

interface CityMapProps {
  label: string;
  pinPosition: Coordinates;
  pinIcon: Icon;
}

export function CityMap({ label, pinPosition, pinIcon: PinIcon }: CityMapProps): ReactElement {
  const areas = useAreas();
  const zoom = getInitialZoom(areas, pinPosition);
  return (
    <div role="group" aria-label={label}>
      {/* The zoom changes if the areas load after the map has mounted. */}
      <BaseMap
        key={zoom}
        className={classes.inset}
        initialCenter={pinPosition}
        initialZoom={zoom}
        pinPosition={pinPosition}
        highlightedArea={findNearestArea(areas, pinPosition)}
      >
        <HtmlMarker position={pinPosition}>
          <span className={classes.pin}>
            <PinIcon />
          </span>
        </HtmlMarker>
      </BaseMap>
    </div>
  );
}

/** Zooms out where areas are sparse, so that some of their names are in view. */
function getInitialZoom(areas: Area[], position: Coordinates): number {
  const neighbourCount = areas.filter((area) => getDistanceM(area, position) <= NEIGHBOUR_DISTANCE_M).length;
  return neighbourCount >= MIN_NEIGHBOUR_COUNT ? 13 : 12;
}
