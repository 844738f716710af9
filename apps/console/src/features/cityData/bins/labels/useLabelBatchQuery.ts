import {
  type BinRecord,
  binResource,
  type CityFilters,
  type CityRecordPage,
  type Connection,
  getCityRecord,
  listCityRecords,
  MAX_CITY_PAGE_SIZE,
} from '@civic/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../../services';
import type { LabelSource } from './labelSource';

type LabelBatch = CityRecordPage<BinRecord>;

/** Loads the active bins of `source`. Nothing is cached, so a label is never printed from old data. */
export function useLabelBatchQuery(source: LabelSource, cursor: string | undefined): UseQueryResult<LabelBatch> {
  const { connection } = useServices();
  return useQuery({
    queryKey: ['binLabels', source, cursor],
    queryFn: () =>
      'binIds' in source
        ? fetchSelectedBins(connection, source.binIds)
        : fetchMatchingBins(connection, source.filters, cursor),
    gcTime: 0,
  });
}

async function fetchSelectedBins(connection: Connection, binIds: string[]): Promise<LabelBatch> {
  const bins = await Promise.all(binIds.map((id) => getCityRecord(connection, binResource, id)));
  const items = bins.filter(({ active }) => active);
  return { items, nextCursor: null, totalCount: items.length };
}

async function fetchMatchingBins(
  connection: Connection,
  filters: CityFilters,
  cursor: string | undefined,
): Promise<LabelBatch> {
  if (filters.status === 'inactive') return { items: [], nextCursor: null, totalCount: 0 };
  const pageSize = MAX_CITY_PAGE_SIZE;
  return listCityRecords(connection, binResource, { ...filters, status: 'active', cursor, pageSize });
}
