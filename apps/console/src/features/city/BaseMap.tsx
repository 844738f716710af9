import { type Area, type Coordinates, SEA_POLYGON, SHORELINE } from '@civic/contract';
import type { ReactElement, ReactNode } from 'react';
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
import { useAreas, useCityConfig } from './queries';

const SHORELINE_ATTRIBUTION =
  'Shoreline © <a href="https://www.openstreetmap.org/copyright" target="_blank">OpenStreetMap</a>';
/** Below Leaflet's tile pane (200), so the schematic map shows wherever a tile has not loaded. */
const SCHEMATIC_Z_INDEX = 100;
/** Areas have a centre but no outline, so each is drawn as a disc. */
const AREA_RADIUS_M = 650;

interface BaseMapProps {
  /** Must give the map a height. */
  className: string | undefined;
  initialCenter: Coordinates;
  initialZoom: number;
  /** Labels keep clear of it. */
  pinPosition: Coordinates | undefined;
  highlightedArea?: Area | null;
  children: ReactNode;
}

/** The city's areas and shoreline, under the street tiles if any are configured. */
export function BaseMap(props: BaseMapProps): ReactElement {
  const { className, initialCenter, initialZoom, pinPosition, highlightedArea, children } = props;
  const config = useCityConfig();
  const areas = useAreas();

  return (
    <MapContainer
      className={`${classes.map} ${className}`}
      center={initialCenter}
      zoom={initialZoom}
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
        {highlightedArea && (
          <Circle center={highlightedArea} radius={AREA_RADIUS_M} className={classes.nearestArea} interactive={false} />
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
      {children}
    </MapContainer>
  );
}
