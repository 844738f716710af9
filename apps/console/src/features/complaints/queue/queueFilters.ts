import {
  hasPermission,
  isOpenStatus,
  isOrderedDateRange,
  type QueueFilters,
  queueFiltersSchema,
  type QueueView,
  queueViewSchema,
  type User,
} from '@civic/contract';
import { type NavigateOptions, useSearchParams } from 'react-router';
import { useCategories } from '../../city/queries';
import { useOfficial } from '../../session/officialContext';

/** Undefined selects the list. */
type QueueLayout = 'map' | undefined;

interface QueueFiltersState {
  filters: QueueFilters;
  layout: QueueLayout;
  setFilters: (filters: QueueFilters, options?: NavigateOptions) => void;
  setLayout: (layout: QueueLayout) => void;
}

/** Without `assignComplaints` every view holds only the official's own complaints, so two views add nothing. */
export function getAvailableViews(official: User): QueueView[] {
  return hasPermission(official, 'assignComplaints') ? queueViewSchema.options : ['open', 'overdue', 'all'];
}

/** Only `all` holds resolved and closed complaints, so it replaces `view` while a filter can match one. */
export function getEffectiveFilters(filters: QueueFilters): QueueFilters {
  const { search, status } = filters;
  return search || (status && !isOpenStatus(status)) ? { ...filters, view: 'all' } : filters;
}

/** Returns `filters` with `view` selected, and without the filters that would override it. */
export function selectView(filters: QueueFilters, view: QueueView): QueueFilters {
  if (view === 'all') return { ...filters, view };
  const status = filters.status && isOpenStatus(filters.status) ? filters.status : undefined;
  return { ...filters, view, status, search: undefined };
}

export function formatFilters(filters: QueueFilters, layout?: QueueLayout): string {
  const pairs = Object.entries({ ...filters, layout }).flatMap(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  return new URLSearchParams(pairs).toString();
}

/** Keeps the filters and the layout in the URL. An invalid parameter is ignored. */
export function useQueueFilters(): QueueFiltersState {
  const [searchParams, setSearchParams] = useSearchParams();
  const official = useOfficial();
  const categories = useCategories();

  const { shape } = queueFiltersSchema;
  const category = shape.category.safeParse(searchParams.get('category')).data;
  const isUnknownCategory = categories.length > 0 && !categories.some(({ code }) => code === category);
  const officerUid = shape.officerUid.safeParse(searchParams.get('officerUid')).data;
  const from = shape.from.safeParse(searchParams.get('from')).data;
  const to = shape.to.safeParse(searchParams.get('to')).data;
  const filters = {
    view: getAvailableViews(official).find((view) => view === searchParams.get('view')) ?? 'open',
    wardNo: shape.wardNo.safeParse(searchParams.get('wardNo')).data,
    category: isUnknownCategory ? undefined : category,
    status: shape.status.safeParse(searchParams.get('status')).data,
    officerUid: hasPermission(official, 'assignComplaints') ? officerUid : undefined,
    from,
    to: isOrderedDateRange({ from, to }) ? to : undefined,
    search: shape.search.safeParse(searchParams.get('search')).data,
  };
  const layout = searchParams.get('layout') === 'map' ? 'map' : undefined;

  return {
    filters,
    layout,
    setFilters: (newFilters, options) => setSearchParams(formatFilters(newFilters, layout), options),
    setLayout: (newLayout) => setSearchParams(formatFilters(filters, newLayout)),
  };
}
