import type { CityFilters } from '@civic/contract';
import { useHref, useLocation } from 'react-router';
import { formatUrlFilters } from '../../../../ui/useUrlFilters';
import { useCityFilters } from '../../list/useCityFilters';

export type LabelSource = { binIds: string[] } | { filters: CityFilters };

/** The IDs are in the fragment, because a full selection would exceed the limit of a request line. */
function formatLabelSource(source: LabelSource): string {
  if ('filters' in source) return `?${formatUrlFilters(source.filters)}`;
  return `#${new URLSearchParams(source.binIds.map((id) => ['id', id])).toString()}`;
}

export function useLabelSource(): LabelSource {
  const { filters } = useCityFilters();
  const binIds = new URLSearchParams(useLocation().hash.slice(1)).getAll('id');
  return binIds.length > 0 ? { binIds } : { filters };
}

/** A print window pauses the scripts of its tab and of that tab's opener, which would silence the SOS alarm. */
export function useOpenLabelTab(): (source: LabelSource) => void {
  const pagePath = useHref('/bin-labels');
  return (source) => window.open(pagePath + formatLabelSource(source), '_blank', 'noopener');
}
