import { getDistanceM, MAX_ACCURATE_RADIUS_M } from '@civic/contract/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { MapCard } from '../map/MapCard';
import type { ChosenLocation } from './chosenLocation';
import { formatDistance } from './formatDistance';
import { MissingLocationCard } from './MissingLocationCard';
import { PinPicker } from './PinPicker';
import { usePositionLabel } from './useGeocoding';
import { useLocationField } from './useLocationField';

/** The `location` field of the surrounding FormProvider. */
export function LocationField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, currentLocation } = useLocationField();
  const { fix } = currentLocation;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      {value ? (
        <ChosenLocationCard location={value} onMovePin={() => setIsPickerOpen(true)} />
      ) : (
        <MissingLocationCard currentLocation={currentLocation} onPlacePin={() => setIsPickerOpen(true)} />
      )}
      {/* A restored form has the position at which it was started. */}
      {fix && value?.source === 'gps' && getDistanceM(fix, value) > MAX_ACCURATE_RADIUS_M + (fix.accuracyM ?? 0) && (
        <Notice
          tone="warning"
          message={t('location.movedAway', { distance: formatDistance(t, getDistanceM(fix, value)) })}
          action={{ label: t('location.useMyLocation'), onPress: () => onChange({ ...fix, source: 'gps' }) }}
        />
      )}
      {isPickerOpen && (
        <PinPicker
          initialLocation={value}
          currentLocation={currentLocation}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function ChosenLocationCard({
  location,
  onMovePin,
}: {
  location: ChosenLocation;
  onMovePin: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const title = usePositionLabel(location);
  const { description, warning } = useAccuracyText(location);
  return (
    <>
      <MapCard
        position={location}
        title={title}
        description={description}
        action={{ label: t('location.movePin'), onPress: onMovePin }}
      />
      {warning !== undefined && <Notice tone="warning" message={warning} />}
    </>
  );
}

function useAccuracyText(location: ChosenLocation): { description: string; warning?: string } {
  const { t } = useTranslation();
  if (location.source === 'pin') return { description: t('location.pinPlaced') };
  if (location.accuracyM === null)
    return { description: t('location.fromGps'), warning: t('location.unknownAccuracy') };
  const accuracyM = Math.ceil(location.accuracyM);
  if (accuracyM <= MAX_ACCURATE_RADIUS_M) return { description: t('location.accuracy', { accuracyM }) };
  return { description: t('location.fromGps'), warning: t('location.inaccurate', { accuracyM }) };
}
