import {
  type Area,
  CITY_CENTER,
  type Coordinates,
  isInsideWard,
  SEA_POLYGON,
  SHORELINE,
  type WardOutline,
} from '@civic/contract';
import type { Icon } from '@phosphor-icons/react';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  AttributionControl,
  Circle,
  MapContainer,
  Pane,
  Polygon,
  Polyline,
  ScaleControl,
  TileLayer,
  useMap,
} from 'react-leaflet';
import classes from './CityMap.module.css';
import { HtmlMarker } from './HtmlMarker';
import { MapLabels } from './MapLabels';
import { useAreas, useCityConfig, useWards } from './queries';

const SHORELINE_ATTRIBUTION =
  'Shoreline © <a href="https://www.openstreetmap.org/copyright" target="_blank">OpenStreetMap</a>';
/** Below Leaflet's tile pane (200), so the schematic map shows wherever a tile has not loaded. */
const SCHEMATIC_Z_INDEX = 100;
/** Street tiles show no wards, so wards are drawn above them. */
const ABOVE_TILES_Z_INDEX = 250;
/** Areas have a centre but no outline. Until there are ward boundaries, each is drawn as a disc. */
const AREA_RADIUS_M = 650;

interface BaseMapProps {
  /** Must give the map a height. */
  className: string | undefined;
  initialCenter?: Coordinates;
  initialZoom: number;
  /** Labels overlap neither these nor `pinPosition`. */
  markerPositions?: Coordinates[];
  pinPosition?: Coordinates;
  /** Draws a pin at `pinPosition`. */
  pinIcon?: Icon;
  highlightedArea?: Area | null;
  /** Makes these wards the map's subject, in place of the saved ones. */
  featuredWards?: WardOutline[];
  /** The zoom is a multiple of this. */
  zoomSnap?: number;
  children?: ReactNode;
}

/** The city's areas and shoreline, under the street tiles if any are configured, and its wards. */
export function BaseMap(props: BaseMapProps): ReactElement {
  const { className, initialCenter = CITY_CENTER, initialZoom, zoomSnap = 1, children } = props;
  const { markerPositions = [], pinPosition, pinIcon: PinIcon, highlightedArea, featuredWards } = props;
  const config = useCityConfig();
  const areas = useAreas();
  const savedWards = useWards();
  const wards = featuredWards ?? savedWards;
  const filledWards = featuredWards ?? wards.filter((ward) => pinPosition && isInsideWard(ward, pinPosition));
  const outlineZIndex = config?.mapTileUrl ? ABOVE_TILES_Z_INDEX : SCHEMATIC_Z_INDEX + 2;

  return (
    <MapContainer
      className={`${classes.map} ${className}`}
      center={initialCenter}
      zoom={initialZoom}
      zoomSnap={zoomSnap}
      minZoom={9}
      maxZoom={18}
      scrollWheelZoom={false}
      // Leaflet throws if the map is removed during a zoom animation.
      zoomAnimation={false}
      attributionControl={false}
    >
      <AttributionControl prefix={false} />
      <ScaleControl imperial={false} maxWidth={70} />
      <Pane name="areas" style={{ zIndex: SCHEMATIC_Z_INDEX }}>
        {wards.length === 0 &&
          areas.map((area) => (
            <Circle key={area.id} center={area} radius={AREA_RADIUS_M} className={classes.area} interactive={false} />
          ))}
        {filledWards.map(({ wardNo, polygons }) => (
          <Polygon key={wardNo} positions={polygons} className={classes.wardFill} interactive={false} />
        ))}
        {wards.length === 0 && highlightedArea && (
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
      {/* A pane reads its style only when it mounts. */}
      <Pane key={outlineZIndex} name="wards" style={{ zIndex: outlineZIndex }}>
        {wards.map(({ wardNo, polygons }) => (
          <Polygon key={wardNo} positions={polygons} className={classes.wardOutline} interactive={false} />
        ))}
      </Pane>
      <MapLabels
        wards={wards}
        pinPosition={pinPosition}
        markerPositions={pinPosition ? [pinPosition, ...markerPositions] : markerPositions}
        hasWardPriority={featuredWards !== undefined}
        areaZIndex={SCHEMATIC_Z_INDEX + 3}
        wardZIndex={ABOVE_TILES_Z_INDEX + 1}
      />
      {config?.mapTileUrl && (
        <TileLayer url={config.mapTileUrl} attribution={config.mapTileAttribution} referrerPolicy="origin" />
      )}
      {pinPosition && PinIcon && (
        <HtmlMarker position={pinPosition}>
          <span className={classes.pin}>
            <PinIcon />
          </span>
        </HtmlMarker>
      )}
      <SizeObserver />
      {children}
    </MapContainer>
  );
}

/** Leaflet detects only a resized window, but panels, banners and notices resize a map too. */
function SizeObserver(): null {
  const map = useMap();
  useEffect(() => {
    const observer = new ResizeObserver(() => map.invalidateSize());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);
  return null;
}
