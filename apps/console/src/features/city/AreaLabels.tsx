import { type Area, type Coordinates, getDistanceM } from '@civic/contract';
import { useForceUpdate } from '@mantine/hooks';
import { type Bounds, bounds, type Map as LeafletMap, type Point } from 'leaflet';
import type { ReactElement } from 'react';
import { useMapEvent } from 'react-leaflet';
import classes from './CityMap.module.css';
import { HtmlMarker } from './HtmlMarker';
import { useAreas } from './queries';

const CHARACTER_WIDTH_PX = 6.5;
const LABEL_HEIGHT_PX = 28;
const PIN_SIZE_PX = 40;
const ZOOM_CONTROL_BOX = bounds([0, 0], [40, 66]);
/** The height of the scale and the attribution. */
const FOOTER_HEIGHT_PX = 20;

export function AreaLabels({ pinPosition }: { pinPosition?: Coordinates }): ReactElement[] {
  const areas = useAreas();
  const map = useMapEvent('moveend', useForceUpdate());
  return selectLabelledAreas(map, areas, pinPosition).map((area) => (
    <HtmlMarker key={area.id} position={area}>
      <span className={classes.areaLabel}>{area.name}</span>
    </HtmlMarker>
  ));
}

/** Selects the areas, nearest to the pin or else the centre first, whose labels are in view and overlap nothing. */
function selectLabelledAreas(map: LeafletMap, areas: Area[], pinPosition: Coordinates | undefined): Area[] {
  const viewport = bounds([0, 0], map.getSize().subtract([0, FOOTER_HEIGHT_PX]));
  const occupiedBoxes = [ZOOM_CONTROL_BOX];
  if (pinPosition) occupiedBoxes.push(createBox(map.latLngToContainerPoint(pinPosition), PIN_SIZE_PX, PIN_SIZE_PX));
  const origin = pinPosition ?? map.getCenter();
  const labelledAreas: Area[] = [];
  for (const area of areas.toSorted((a, b) => getDistanceM(a, origin) - getDistanceM(b, origin))) {
    const box = createBox(map.latLngToContainerPoint(area), area.name.length * CHARACTER_WIDTH_PX, LABEL_HEIGHT_PX);
    if (!viewport.contains(box) || occupiedBoxes.some((occupiedBox) => occupiedBox.overlaps(box))) continue;
    occupiedBoxes.push(box);
    labelledAreas.push(area);
  }
  return labelledAreas;
}

function createBox(center: Point, width: number, height: number): Bounds {
  return bounds(center.subtract([width / 2, height / 2]), center.add([width / 2, height / 2]));
}
