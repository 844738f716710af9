import { CITY_CENTER, type Coordinates, formatCoordinates } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { useMutation } from '@tanstack/react-query';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TileRow } from '../../ui/TileRow';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsNarrowWindow } from '../../ui/windowSize';
import { AreaPickerPage } from '../city/areaPickers';
import { useArea } from '../city/cityQueries';
import { PinMap } from '../map/PinMap';
import type { ChosenLocation } from './chosenLocation';
import type { CurrentLocation } from './useCurrentLocation';
import { usePositionLabel } from './useGeocoding';

/** Limits the pin to the surroundings of `center`. */
interface PinRestriction {
  center: Coordinates;
  /** Labels the button that moves the pin to `center`. It replaces the area list. */
  centerLabel: string;
  isAllowed: (position: Coordinates) => boolean;
  /** Shown while the pin is not allowed. */
  hint: string;
}

interface PinPickerProps {
  initialLocation: ChosenLocation | null;
  currentLocation: CurrentLocation;
  restriction?: PinRestriction;
  onConfirm: (location: ChosenLocation) => void;
  /** Also called after `onConfirm`. */
  onClose: () => void;
}

/** Without `initialLocation` the map opens on the user's area with no pin: its centre is never a position. */
export function PinPicker(props: PinPickerProps): ReactElement {
  const { initialLocation, currentLocation, restriction, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const homeArea = useArea(useAccount().user.areaId);
  const isNarrowWindow = useIsNarrowWindow();
  const areaButtonLabel = t(isNarrowWindow ? 'city.area' : 'city.chooseArea');
  // `centerLabel` has no short form, so in a narrow window it needs the icons' width.
  const canShowIcons = !isNarrowWindow || !restriction;
  const [pin, setPin] = useState(initialLocation);
  // Each increment remounts the map, which centres it on the pin.
  const [mapKey, setMapKey] = useState(0);
  const [isAreaPickerOpen, setIsAreaPickerOpen] = useState(false);
  const fixRequest = useMutation({ mutationFn: currentLocation.requestFix });
  const failure = fixRequest.isSuccess ? currentLocation.failure : undefined;

  function placePin({ lat, lng }: Coordinates): void {
    // Discards a fix that is still pending.
    fixRequest.reset();
    setPin({ lat, lng, source: 'pin' });
  }

  function moveToPosition(position: Coordinates): void {
    placePin(position);
    setMapKey(mapKey + 1);
  }

  function moveToFix(fix: CurrentLocation['fix']): void {
    if (!fix) return;
    setPin({ ...fix, source: 'gps' });
    setMapKey(mapKey + 1);
  }

  function closeAreaPicker(): void {
    setIsAreaPickerOpen(false);
  }

  function confirmPin(): void {
    if (pin) onConfirm(pin);
    onClose();
  }

  function findInvalidPinHint(): string | undefined {
    if (!pin) return t('location.pickerHint');
    return restriction && !restriction.isAllowed(pin) ? restriction.hint : undefined;
  }

  const shortcutIcon = restriction ? MapPinIcon : MagnifyingGlassIcon;
  const shortcutProps = restriction
    ? { label: restriction.centerLabel, onPress: () => moveToPosition(restriction.center) }
    : { label: areaButtonLabel, onPress: () => setIsAreaPickerOpen(true) };
  const hint = findInvalidPinHint();
  const footer = (
    <ActionBar hint={hint} errorMessage={failure && t(`location.failures.${failure}.title`)}>
      {pin && <PinSummary pin={pin} />}
      <Button label={t('location.confirmPin')} isDisabled={hint !== undefined} onPress={confirmPin} />
    </ActionBar>
  );
  return (
    <FullScreenModal title={t('location.pickerTitle')} onClose={isAreaPickerOpen ? closeAreaPicker : onClose}>
      <Column isFlexible aria-hidden={isAreaPickerOpen} collapsable={false}>
        <Screen header={<ScreenHeader title={t('location.pickerTitle')} onBack={onClose} />} footer={footer}>
          <Row gap="sm" align="stretch" style={styles.toolbar}>
            <Button
              isCompact
              variant="secondary"
              {...shortcutProps}
              icon={canShowIcons ? shortcutIcon : undefined}
              style={styles.toolbarButton}
            />
            <Button
              isCompact
              variant="secondary"
              icon={canShowIcons ? GpsFixIcon : undefined}
              label={t('location.useMyLocation')}
              isBusy={fixRequest.isPending}
              onPress={() => fixRequest.mutate(undefined, { onSuccess: moveToFix })}
              style={styles.toolbarButton}
            />
          </Row>
          <Column isFlexible>
            <PinMap key={mapKey} initialCenter={pin ?? homeArea ?? CITY_CENTER} pin={pin} onPinChange={placePin} />
          </Column>
        </Screen>
      </Column>
      {isAreaPickerOpen && <AreaPickerPage onSelect={moveToPosition} onClose={closeAreaPicker} />}
    </FullScreenModal>
  );
}

function PinSummary({ pin }: { pin: Coordinates }): ReactElement {
  const label = usePositionLabel(pin);
  useAnnouncement(label);
  return (
    <Column style={styles.summary}>
      <TileRow icon={MapPinIcon} tone="primary" title={label} description={formatCoordinates(pin)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  toolbarButton: { flexGrow: 1, flexShrink: 1, minWidth: '35%' },
  summary: { paddingBottom: spacing.xs },
});
