import { CITY_CENTER, type Coordinates, getSosReference, type StaffSosAlert } from '@civic/contract';
import { type ReactElement, useEffect } from 'react';
import { Circle, useMap } from 'react-leaflet';
import { Link, useLocation } from 'react-router';
import { BaseMap } from '../../city/BaseMap';
import { HtmlMarker } from '../../city/HtmlMarker';
import { TYPE_ICONS } from '../appearance';
import { TYPE_LABELS } from '../labels';
import classes from './AlertMap.module.css';

const CITY_ZOOM = 12;
const ALERT_ZOOM = 14;

interface AlertMapProps {
  activeAlerts: StaffSosAlert[];
  selectedAlert: StaffSosAlert | undefined;
  /** The height that the details cover at the bottom of the map. */
  coveredHeightPx: number;
}

export function AlertMap({ activeAlerts, selectedAlert, coveredHeightPx }: AlertMapProps): ReactElement {
  const position = selectedAlert && findPosition(selectedAlert);
  const otherAlerts = activeAlerts.filter(({ id }) => id !== selectedAlert?.id);
  return (
    <div role="group" aria-label="Map of alerts" className={classes.map}>
      <BaseMap
        className={classes.map}
        initialZoom={CITY_ZOOM}
        markerPositions={otherAlerts.flatMap((alert) => findPosition(alert) ?? [])}
        pinPosition={position}
      >
        <MapView
          {...(position ?? CITY_CENTER)}
          zoom={position ? ALERT_ZOOM : CITY_ZOOM}
          coveredHeightPx={coveredHeightPx}
        />
        {position && selectedAlert.accuracyM !== null && (
          <Circle center={position} radius={selectedAlert.accuracyM} className={classes.accuracy} interactive={false} />
        )}
        {otherAlerts.map((alert) => (
          <AlertPin key={alert.id} alert={alert} isSelected={false} />
        ))}
        {selectedAlert && <AlertPin alert={selectedAlert} isSelected />}
      </BaseMap>
    </div>
  );
}

/** Centres `lat` and `lng` in the uncovered part of the map. */
function MapView({ lat, lng, zoom, coveredHeightPx }: Coordinates & { zoom: number; coveredHeightPx: number }): null {
  const map = useMap();
  useEffect(() => {
    map.setZoom(zoom, { animate: false });
  }, [map, zoom]);
  useEffect(() => {
    const centerPoint = map.project({ lat, lng }).add([0, coveredHeightPx / 2]);
    map.panTo(map.unproject(centerPoint), { animate: false });
  }, [map, lat, lng, zoom, coveredHeightPx]);

  return null;
}

/** Outside the tab order, because the list has the same links. */
function AlertPin({ alert, isSelected }: { alert: StaffSosAlert; isSelected: boolean }): ReactElement | null {
  const { search } = useLocation();
  const position = findPosition(alert);
  const TypeIcon = TYPE_ICONS[alert.type];
  if (!position) return null;
  return (
    <HtmlMarker position={position} isOnTop={isSelected}>
      <Link
        to={{ pathname: `/sos/${alert.id}`, search }}
        title={`${TYPE_LABELS[alert.type]} · ${getSosReference(alert)} · ${alert.status}`}
        aria-current={isSelected}
        tabIndex={-1}
        data-status={alert.status}
        className={classes.pin}
      >
        <TypeIcon size={isSelected ? 26 : 18} weight="bold" />
      </Link>
    </HtmlMarker>
  );
}

function findPosition({ lat, lng }: StaffSosAlert): Coordinates | undefined {
  return lat === null || lng === null ? undefined : { lat, lng };
}
