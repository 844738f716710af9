import { MIN_TOUCH_TARGET, radius, spacing } from '@civic/theme';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceServices } from '../../device/deviceServices';
import { useIsOnline } from '../../device/useIsOnline';
import { Notice } from '../../ui/Notice';
import { createThemedStyles } from '../../ui/theme';
import { SchematicMarkerMap } from '../map/SchematicMarkerMap';
import { useRatingSheet } from '../toilets/useRatingSheet';
import { ListPanel } from './ListPanel';
import { NearbySegments } from './NearbyFilters';
import { NearbyMap } from './NearbyMap';
import { PoiList } from './PoiList';
import { useNearby } from './useNearby';

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { map } = useDeviceServices();
  const isOnline = useIsOnline();
  const segmentsTop = useSafeAreaInsets().top + spacing.md;
  const nearby = useNearby();
  const { ratingSheet, openRatingSheet } = useRatingSheet();
  const [isMapEnabled, setIsMapEnabled] = useState(true);
  const [hasStreetMapFailed, setHasStreetMapFailed] = useState(false);
  const { filter, poisQuery, nearbyPois } = nearby;
  const isMapVisible = isMapEnabled && !poisQuery.isLoadingError;

  function handleStreetMapFailure(): void {
    setHasStreetMapFailed(true);
    setIsMapEnabled(false);
  }

  function retryStreetMap(): void {
    setHasStreetMapFailed(false);
    setIsMapEnabled(true);
  }

  function getTitle(): string {
    if (poisQuery.isPending || poisQuery.isLoadingError) return t('navigation.nearby');
    return nearbyPois.length === 0 ? t('nearby.empty') : t(`nearby.counts.${filter}`, { count: nearbyPois.length });
  }

  const mapFailureNotice = (
    <Notice
      tone="neutral"
      message={t('nearby.mapFailed')}
      action={{ label: t('common.retry'), onPress: retryStreetMap }}
    />
  );

  return (
    <View style={styles.screen}>
      <View style={isMapVisible && styles.mapArea}>
        {isMapVisible && (
          <View style={styles.map}>
            <NearbyMap
              MarkerMap={map && isOnline && !hasStreetMapFailed ? map.MarkerMap : SchematicMarkerMap}
              nearby={nearby}
              insets={{ top: segmentsTop + MIN_TOUCH_TARGET, bottom: radius.sheet }}
              onUnavailable={handleStreetMapFailure}
            />
          </View>
        )}
        <View style={[styles.segments, { marginTop: segmentsTop }]}>
          <NearbySegments filter={filter} onChange={nearby.selectFilter} />
        </View>
      </View>
      <ListPanel
        title={getTitle()}
        isMapVisible={isMapVisible}
        onMapVisibilityChange={poisQuery.isLoadingError ? undefined : setIsMapEnabled}
      >
        <PoiList
          key={filter}
          nearby={nearby}
          notice={hasStreetMapFailed && mapFailureNotice}
          onRate={openRatingSheet}
        />
      </ListPanel>
      {ratingSheet}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  mapArea: { flex: 1 },
  // The map continues behind the panel's rounded corners.
  map: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radius.sheet },
  segments: {
    // Leaves each label one line at a width of 320.
    marginHorizontal: '3%',
    marginBottom: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 2px 8px 2px ${colors.shadow}`,
  },
}));
