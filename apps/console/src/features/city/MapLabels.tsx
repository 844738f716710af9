import {
  type Area,
  type Coordinates,
  findLabelSpan,
  getDistanceM,
  type WardOutline,
  type WardSpan,
} from '@civic/contract';
import { useForceUpdate } from '@mantine/hooks';
import { type Bounds, bounds, type Map as LeafletMap } from 'leaflet';
import { type ReactElement, useMemo } from 'react';
import { Pane, useMapEvents } from 'react-leaflet';
import classes from './CityMap.module.css';
import { HtmlMarker } from './HtmlMarker';
import { useAreas } from './queries';

const CHARACTER_WIDTH_PX = 6.5;
const AREA_LABEL_HEIGHT_PX = 28;
const WARD_LABEL_WIDTH_PX = 50;
const WARD_LABEL_HEIGHT_PX = 16;
/** A label may overhang its ward a little. */
const MIN_LABELLED_WARD_WIDTH_PX = 40;
const PIN_SIZE_PX = 40;
const ZOOM_CONTROL_BOX = bounds([0, 0], [40, 66]);
/** The height of the scale and the attribution. */
const FOOTER_HEIGHT_PX = 20;

interface MapLabelsProps {
  wards: WardOutline[];
  /** The areas nearest to it are named first. */
  pinPosition: Coordinates | undefined;
  markerPositions: Coordinates[];
  /** Whether a ward's number takes precedence over an area's name where only one fits. */
  hasWardPriority: boolean;
  areaZIndex: number;
  wardZIndex: number;
}

interface Label {
  kind: 'area' | 'ward';
  id: string | number;
  text: string;
  position: Coordinates;
  box: Bounds;
}

export function MapLabels({
  wards,
  pinPosition,
  markerPositions,
  hasWardPriority,
  areaZIndex,
  wardZIndex,
}: MapLabelsProps): ReactElement {
  const areas = useAreas();
  const forceUpdate = useForceUpdate();
  // After a window resize, Leaflet shifts the map at once but delays `moveend`.
  const map = useMapEvents(useMemo(() => ({ moveend: forceUpdate, resize: forceUpdate }), [forceUpdate]));
  const wardSpans = useMemo(() => wards.map((ward) => ({ wardNo: ward.wardNo, span: findLabelSpan(ward) })), [wards]);
  const wardLabels = wardSpans.flatMap(({ wardNo, span }) => (span && createWardLabel(map, wardNo, span)) ?? []);
  const areaLabels = createAreaLabels(map, areas, pinPosition ?? map.getCenter());
  const labels = selectVisibleLabels(
    map,
    hasWardPriority ? [...wardLabels, ...areaLabels] : [...areaLabels, ...wardLabels],
    markerPositions,
  );

  function renderLabels(kind: Label['kind'], className: string | undefined): ReactElement[] {
    return labels
      .filter((label) => label.kind === kind)
      .map(({ id, position, text }) => (
        <HtmlMarker key={id} position={position}>
          <span className={className}>{text}</span>
        </HtmlMarker>
      ));
  }

  return (
    <>
      <Pane name="areaLabels" style={{ zIndex: areaZIndex }}>
        {renderLabels('area', classes.areaLabel)}
      </Pane>
      <Pane name="wardLabels" style={{ zIndex: wardZIndex }}>
        {renderLabels('ward', classes.wardLabel)}
      </Pane>
    </>
  );
}

/** Nearest to `origin` first. */
function createAreaLabels(map: LeafletMap, areas: Area[], origin: Coordinates): Label[] {
  return areas
    .toSorted((a, b) => getDistanceM(a, origin) - getDistanceM(b, origin))
    .map((area) => {
      const box = createBox(map, area, area.name.length * CHARACTER_WIDTH_PX, AREA_LABEL_HEIGHT_PX);
      return { kind: 'area', id: area.id, text: area.name, position: area, box };
    });
}

/** Returns null if the ward is too narrow at this zoom. */
function createWardLabel(map: LeafletMap, wardNo: number, { lat, west, east }: WardSpan): Label | null {
  if (map.project([lat, east]).x - map.project([lat, west]).x < MIN_LABELLED_WARD_WIDTH_PX) return null;
  const position = { lat, lng: (west + east) / 2 };
  const box = createBox(map, position, WARD_LABEL_WIDTH_PX, WARD_LABEL_HEIGHT_PX);
  return { kind: 'ward', id: wardNo, text: `Ward ${wardNo}`, position, box };
}

/** Selects, in order, the labels that are in view and overlap nothing. */
function selectVisibleLabels(map: LeafletMap, labels: Label[], markerPositions: Coordinates[]): Label[] {
  const viewport = bounds([0, 0], map.getSize().subtract([0, FOOTER_HEIGHT_PX]));
  const markerBoxes = markerPositions.map((position) => createBox(map, position, PIN_SIZE_PX, PIN_SIZE_PX));
  const occupiedBoxes = [ZOOM_CONTROL_BOX, ...markerBoxes];
  const visibleLabels: Label[] = [];
  for (const label of labels) {
    if (!viewport.contains(label.box) || occupiedBoxes.some((box) => box.overlaps(label.box))) continue;
    occupiedBoxes.push(label.box);
    visibleLabels.push(label);
  }
  return visibleLabels;
}

function createBox(map: LeafletMap, position: Coordinates, width: number, height: number): Bounds {
  const center = map.latLngToContainerPoint(position);
  return bounds(center.subtract([width / 2, height / 2]), center.add([width / 2, height / 2]));
}
