import { isWithinNearbyRadius, type Poi, type WithDistance } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Column, Divider, Row } from '../../ui/layout';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { Text } from '../../ui/Text';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { useIsSingleColumnWindow } from '../../ui/windowSize';
import { useCityConfig } from '../city/cityQueries';
import { EmergencyCallButton } from '../city/EmergencyCallButton';
import { DistanceOriginNotice } from '../location/DistanceOriginNotice';
import { PlaceFilterChips } from './NearbyFilters';
import { PoiRow } from './PoiRow';
import type { NearbyState } from './useNearby';

interface PoiListProps {
  nearby: NearbyState;
  /** Shown above the list's own notices. */
  notice: ReactNode;
  onRate: (toilet: Poi) => void;
}

export function PoiList({ nearby, notice, onRate }: PoiListProps): ReactElement {
  const { filter, origin, poisQuery, nearbyPois, nearestPoi, selectedPoi, selectFilter, selectPoi } = nearby;
  const listRef = useRef<FlashListRef<WithDistance<Poi>>>(null);
  const isAnimated = !useReducedMotion();
  const refreshControl = useRefreshControl(poisQuery.refetch);
  const selectedIndex = selectedPoi && nearbyPois.indexOf(selectedPoi);
  // The selected point, or else the nearest, is listed first if it lies beyond the radius.
  const featuredPoi = selectedPoi ?? nearestPoi;

  useEffect(() => {
    if (selectedIndex === undefined) return;
    if (selectedIndex === -1) listRef.current?.scrollToTop({ animated: isAnimated });
    else void listRef.current?.scrollToIndex({ index: selectedIndex, animated: isAnimated });
  }, [selectedIndex, isAnimated]);

  function renderRow(poi: WithDistance<Poi>): ReactElement {
    const isSelected = poi === selectedPoi;
    return (
      <PoiRow
        poi={poi}
        isNearest={poi === nearestPoi}
        isSelected={isSelected}
        onPress={() => selectPoi(isSelected ? undefined : poi.id)}
        onRate={() => onRate(poi)}
      />
    );
  }

  const header = (
    <>
      <Column gap="xs" style={styles.notices}>
        {notice}
        <StaleDataNotice query={poisQuery} />
        <DistanceOriginNotice origin={origin} />
        <PlaceFilterChips filter={filter} onChange={selectFilter} />
        {nearbyPois.length === 0 && <ListPlaceholder nearby={nearby} />}
      </Column>
      {featuredPoi && !isWithinNearbyRadius(featuredPoi) && renderRow(featuredPoi)}
    </>
  );

  return (
    <FlashList
      ref={listRef}
      data={nearbyPois}
      keyExtractor={(poi) => poi.id}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
      // The default would keep a new nearest item scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  );
}

function ListPlaceholder({ nearby: { filter, poisQuery, nearestPoi } }: { nearby: NearbyState }): ReactElement {
  const { t } = useTranslation();
  const { emergencyNumber } = useCityConfig();

  return (
    <>
      {filter === 'callbox' && <EmergencyCallButton phoneNumber={emergencyNumber} />}
      <QueryPlaceholder query={poisQuery} errorTitle={t('nearby.loadFailed')} skeleton={<RowsSkeleton />}>
        <Text color="textMuted" style={styles.emptyMessage}>
          {t(nearestPoi ? 'nearby.fartherAway' : 'nearby.noneInCity')}
        </Text>
      </QueryPlaceholder>
    </>
  );
}

function RowsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 5 }, (_row, index) => (
        <Row key={index} gap="md" style={{ paddingTop: spacing.md }}>
          <SkeletonBlock width={44} height={44} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="70%" height={16} />
            <SkeletonBlock width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

function RowSeparator(): ReactElement {
  // The line starts under the text, which follows a tile unless the window has a single column.
  const marginLeft = useIsSingleColumnWindow() ? spacing.lg : 72;
  return (
    <View style={{ marginLeft, marginRight: spacing.lg }}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.lg },
  emptyMessage: { paddingVertical: spacing.sm },
  content: { paddingBottom: spacing.xxxl },
});
