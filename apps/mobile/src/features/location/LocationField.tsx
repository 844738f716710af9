import { MAX_ACCURATE_RADIUS_M } from '@civic/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { MapCard } from '../map/MapCard';
import type { ChosenLocation } from './chosenLocation';
import { MissingLocationCard } from './MissingLocationCard';
import { PinPicker } from './PinPicker';
import { usePositionLabel } from './useGeocoding';
import { useLocationField } from './useLocationField';

/** The `location` field of the surrounding FormProvider. */
export function LocationField(): ReactElement {
  const { value, onChange, currentLocation } = useLocationField();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      {value ? (
        <ChosenLocationCard location={value} onMovePin={() => setIsPickerOpen(true)} />
      ) : (
        <MissingLocationCard currentLocation={currentLocation} onPlacePin={() => setIsPickerOpen(true)} />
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
