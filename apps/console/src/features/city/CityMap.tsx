import { type Area, type Coordinates, findNearestArea, getDistanceM, SEA_POLYGON, SHORELINE } from '@civic/contract';
import type { Icon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import {
  AttributionControl,
  Circle,
  MapContainer,
  Pane,
  Polygon,
  Polyline,
  ScaleControl,
  TileLayer,
} from 'react-leaflet';
import { AreaLabels } from './AreaLabels';
import classes from './CityMap.module.css';
import { HtmlMarker } from './HtmlMarker';
import { useAreas, useCityConfig } from './queries';

const SHORELINE_ATTRIBUTION =
  'Shoreline © <a href="https://www.openstreetmap.org/copyright" target="_blank">OpenStreetMap</a>';
/** Below Leaflet's tile pane (200), so the schematic map shows wherever a tile has not loaded. */
const SCHEMATIC_Z_INDEX = 100;
/** Areas have a centre but no outline, so each is drawn as a disc. */
const AREA_RADIUS_M = 650;
const NEIGHBOUR_DISTANCE_M = 2_000;
const MIN_NEIGHBOUR_COUNT = 3;

interface CityMapProps {
  label: string;
  pinPosition: Coordinates;
  pinIcon: Icon;
}

export function CityMap({ label, pinPosition, pinIcon: PinIcon }: CityMapProps): ReactElement {
  const config = useCityConfig();
  const areas = useAreas();
  const nearestArea = findNearestArea(areas, pinPosition);
  const zoom = getInitialZoom(areas, pinPosition);

  return (
    <div role="group" aria-label={label}>
      {/* MapContainer reads `zoom` only when it mounts, and the areas can load later. */}
      <MapContainer
        key={zoom}
        className={classes.map}
        center={pinPosition}
        zoom={zoom}
        minZoom={10}
        maxZoom={18}
        scrollWheelZoom={false}
        // Leaflet throws if the map is removed during a zoom animation.
        zoomAnimation={false}
        attributionControl={false}
      >
        <AttributionControl prefix={false} />
        <ScaleControl imperial={false} maxWidth={70} />
        <Pane name="areas" style={{ zIndex: SCHEMATIC_Z_INDEX }}>
          {areas.map((area) => (
            <Circle key={area.id} center={area} radius={AREA_RADIUS_M} className={classes.area} interactive={false} />
          ))}
          {nearestArea && (
            <Circle center={nearestArea} radius={AREA_RADIUS_M} className={classes.nearestArea} interactive={false} />
          )}
        </Pane>
        <Pane name="coast" style={{ zIndex: SCHEMATIC_Z_INDEX + 1 }}>
          <Polyline positions={SHORELINE} className={classes.beach} interactive={false} />
          <Polygon
            positions={SEA_POLYGON}
            className={classes.sea}
            interactive={false}
            attribution={SHORELINE_ATTRIBUTION}
          />
        </Pane>
        <Pane name="areaLabels" style={{ zIndex: SCHEMATIC_Z_INDEX + 2 }}>
          <AreaLabels pinPosition={pinPosition} />
        </Pane>
        {config?.mapTileUrl && (
          <TileLayer url={config.mapTileUrl} attribution={config.mapTileAttribution} referrerPolicy="origin" />
        )}
        <HtmlMarker position={pinPosition}>
          <span className={classes.pin}>
            <PinIcon />
          </span>
        </HtmlMarker>
      </MapContainer>
    </div>
  );
}

/** Zooms out where areas are sparse, so that some of their names are in view. */
function getInitialZoom(areas: Area[], position: Coordinates): number {
  const neighbourCount = areas.filter((area) => getDistanceM(area, position) <= NEIGHBOUR_DISTANCE_M).length;
  return neighbourCount >= MIN_NEIGHBOUR_COUNT ? 13 : 12;
}
