import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/Chip';
import { FilterBar } from '../../ui/FilterBar';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { NearbyFilter } from './useNearby';

const SEGMENTS = ['wifi', 'callbox', 'places'] as const;
const PLACE_FILTERS = ['places', 'keyLocation', 'toilet'] as const;

interface FilterProps {
  filter: NearbyFilter;
  onChange: (filter: NearbyFilter) => void;
}

export function NearbySegments({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const options = SEGMENTS.map((value) => ({ value, label: t(`nearby.segments.${value}`) }));
  return (
    <SegmentedControl label={t('navigation.nearby')} options={options} value={getSegment(filter)} onChange={onChange} />
  );
}

/** Narrows the third segment to key locations or toilets. */
export function PlaceFilterChips({ filter, onChange }: FilterProps): ReactElement | null {
  const { t } = useTranslation();
  if (getSegment(filter) !== 'places') return null;
  const options = PLACE_FILTERS.map((value) => ({ value, label: t(`nearby.placeFilters.${value}`) }));
  return (
    <FilterBar>
      <ChipGroup label={t('nearby.segments.places')} options={options} value={filter} onChange={onChange} />
    </FilterBar>
  );
}

function getSegment(filter: NearbyFilter): (typeof SEGMENTS)[number] {
  return filter === 'keyLocation' || filter === 'toilet' ? 'places' : filter;
}
