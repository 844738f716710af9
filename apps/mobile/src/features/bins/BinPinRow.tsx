import { type BinLookup, getDistanceM, isNearBin, MAX_BIN_DISTANCE_M } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { useTextColumnStyle } from '../../ui/windowSize';
import type { ChosenLocation } from '../location/chosenLocation';
import { formatDistance } from '../location/formatDistance';
import type { CurrentLocation } from '../location/useCurrentLocation';

const MIN_TEXT_WIDTH = 130;

interface PinState {
  bin: BinLookup | undefined;
  location: ChosenLocation | null;
  failure: CurrentLocation['failure'];
}

/** Says which position the complaint gets, and why. */
export function BinPinRow({ onMovePin, ...pinState }: PinState & { onMovePin: () => void }): ReactElement {
  const { t } = useTranslation();
  const textColumnStyle = useTextColumnStyle(MIN_TEXT_WIDTH);
  const { title, description } = describePin(t, pinState);
  return (
    <Row canWrap style={styles.row}>
      <Column accessible style={textColumnStyle}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      <TextLink isInline={false} label={t('location.movePin')} onPress={onMovePin} />
    </Row>
  );
}

function describePin(t: TFunction, { bin, location, failure }: PinState): { title: string; description: string } {
  if (!location) {
    const description = t(failure ? `location.failures.${failure}.title` : 'location.locatingTitle');
    return { title: t('bins.pinAtBin'), description };
  }
  const title = t(location.source === 'gps' ? 'location.fromGps' : 'location.pinPlaced');
  if (!bin) return { title, description: t('bins.pinUsedIfNear', { distanceM: MAX_BIN_DISTANCE_M }) };

  const distance = formatDistance(t, getDistanceM(location, bin));
  if (isNearBin(location, bin)) return { title, description: t('bins.pinDistance', { distance }) };
  return { title: t('bins.pinAtBin'), description: t(`bins.distantLocation.${location.source}`, { distance }) };
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
