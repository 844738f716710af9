import { getDistanceM, MAX_ACCURATE_RADIUS_M } from '@civic/contract/phone';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { MapCard } from '../map/MapCard';
import { AccuracyNotice } from './AccuracyNotice';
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
      <AccuracyNotice location={value} />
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
  return (
    <MapCard
      position={location}
      title={usePositionLabel(location)}
      description={describeSource(t, location)}
      action={{ label: t('location.movePin'), onPress: onMovePin }}
    />
  );
}

function describeSource(t: TFunction, location: ChosenLocation): string {
  if (location.source === 'pin') return t('location.pinPlaced');
  const accuracyM = Math.ceil(location.accuracyM ?? Infinity);
  return accuracyM <= MAX_ACCURATE_RADIUS_M ? t('location.accuracy', { accuracyM }) : t('location.fromGps');
}
