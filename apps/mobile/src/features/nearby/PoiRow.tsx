import { findNearestArea, type Poi, type WithDistance } from '@civic/contract/phone';
import { radius, spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { TileRow } from '../../ui/TileRow';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowWindow } from '../../ui/windowSize';
import { useAreaLabel } from '../city/cityLabels';
import { useAreasQuery } from '../city/cityQueries';
import { formatDistance } from '../location/formatDistance';
import { ToiletRatingRow } from '../toilets/ToiletRatingRow';
import { DirectionsButton } from './DirectionsButton';
import { POI_TILES } from './poiTiles';

/** Longer `details` appear only when the row is selected. */
const MAX_INLINE_DETAILS_LENGTH = 24;

interface PoiRowProps {
  poi: WithDistance<Poi>;
  isNearest: boolean;
  /** A selected row expands to show its details. */
  isSelected: boolean;
  onPress: () => void;
  onRate: () => void;
}

export function PoiRow({ poi, isNearest, isSelected, onPress, onRate }: PoiRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const hasInlineDetails = !isSelected && poi.details.length <= MAX_INLINE_DETAILS_LENGTH;
  const note = isNearest ? t('nearby.nearest') : hasInlineDetails && poi.details;
  const description = [formatDistance(t, poi.distanceM), note].filter(Boolean).join(' · ');

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Row gap="sm">
        <Touchable aria-expanded={isSelected} onPress={onPress} style={styles.summary}>
          <TileRow {...POI_TILES[poi.kind]} title={poi.name} description={description} />
        </Touchable>
        <DirectionsButton poi={poi} hasText={(isNearest || isSelected) && !isNarrowWindow} />
      </Row>
      {isSelected && <PoiDetails poi={poi} onRate={onRate} />}
    </View>
  );
}

function PoiDetails({ poi, onRate }: Pick<PoiRowProps, 'poi' | 'onRate'>): ReactElement {
  const styles = useStyles();
  const areaLabel = useAreaLabel(findNearestArea(useAreasQuery().data ?? [], poi)?.id ?? null);

  return (
    <Column gap="xs" style={styles.details}>
      {poi.details !== '' && <Text isUserText>{poi.details}</Text>}
      {areaLabel !== undefined && (
        <Text variant="caption" color="textMuted">
          {areaLabel}
        </Text>
      )}
      {poi.kind === 'toilet' && <ToiletRatingRow toiletId={poi.id} onRate={onRate} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: spacing.sm, paddingHorizontal: spacing.sm, borderRadius: radius.card },
  selectedRow: { marginVertical: spacing.xs, backgroundColor: colors.background },
  summary: { flex: 1, paddingVertical: spacing.md },
  details: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
}));
