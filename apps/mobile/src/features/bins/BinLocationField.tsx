import { type BinLookup, type Coordinates, isNearBin, MAX_BIN_DISTANCE_M } from '@civic/contract/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccuracyNotice } from '../location/AccuracyNotice';
import { PinPicker } from '../location/PinPicker';
import { useLocationField } from '../location/useLocationField';
import { BinCard } from './BinCard';
import { BinPinRow } from './BinPinRow';

/** The bin, and the form's `location` field. Without a location near the bin, the pin is at the bin, as on the server. */
export function BinLocationField({
  bin,
  isChecking,
}: {
  bin: BinLookup | undefined;
  isChecking: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, currentLocation } = useLocationField();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pin = value && (!bin || isNearBin(value, bin)) ? value : null;
  const restriction = bin && {
    center: bin,
    centerLabel: t('bins.movePinToBin'),
    isAllowed: (position: Coordinates) => isNearBin(position, bin),
    hint: t('bins.pinTooFar', { distanceM: MAX_BIN_DISTANCE_M }),
  };

  return (
    <>
      <BinCard bin={bin} isChecking={isChecking} pin={pin}>
        <BinPinRow
          bin={bin}
          location={value}
          failure={currentLocation.failure}
          onMovePin={() => setIsPickerOpen(true)}
        />
      </BinCard>
      <AccuracyNotice location={pin} />
      {isPickerOpen && (
        <PinPicker
          initialLocation={pin ?? (bin ? { lat: bin.lat, lng: bin.lng, source: 'pin' } : null)}
          currentLocation={currentLocation}
          restriction={restriction}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
