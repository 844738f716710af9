import {
  hasPermission,
  isOpenStatus,
  type QueueQuery,
  queueQuerySchema,
  type QueueView,
  queueViewSchema,
  type User,
} from '@civic/contract';
import { type NavigateOptions, useSearchParams } from 'react-router';
import { useCategories } from '../../city/queries';
import { useOfficial } from '../../session/officialContext';

export type QueueFilters = Omit<QueueQuery, 'cursor'>;

interface QueueFiltersState {
  filters: QueueFilters;
  setFilters: (filters: QueueFilters, options?: NavigateOptions) => void;
}

/** Without `assignComplaints` every view holds only the official's own complaints, so two views add nothing. */
export function getAvailableViews(official: User): QueueView[] {
  return hasPermission(official, 'assignComplaints') ? queueViewSchema.options : ['open', 'overdue', 'all'];
}

/** Only `all` holds resolved and closed complaints, so it replaces `view` while a filter can match one. */
export function getEffectiveView({ view, search, status }: QueueFilters): QueueView {
  return search || (status && !isOpenStatus(status)) ? 'all' : view;
}

/** Returns `filters` with `view` selected, and without the filters that would override it. */
export function selectView(filters: QueueFilters, view: QueueView): QueueFilters {
  if (view === 'all') return { ...filters, view };
  const status = filters.status && isOpenStatus(filters.status) ? filters.status : undefined;
  return { ...filters, view, status, search: undefined };
}

export function formatFilters(filters: QueueFilters): string {
  const pairs = Object.entries(filters).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return new URLSearchParams(pairs).toString();
}

/** Keeps the filters in the URL. An invalid parameter is ignored. */
export function useQueueFilters(): QueueFiltersState {
  const [searchParams, setSearchParams] = useSearchParams();
  const views = getAvailableViews(useOfficial());
  const categories = useCategories();

  const { shape } = queueQuerySchema;
  const category = shape.category.safeParse(searchParams.get('category')).data;
  const isUnknownCategory = categories.length > 0 && !categories.some(({ code }) => code === category);
  return {
    filters: {
      view: views.find((view) => view === searchParams.get('view')) ?? 'open',
      wardNo: shape.wardNo.safeParse(searchParams.get('wardNo')).data,
      category: isUnknownCategory ? undefined : category,
      status: shape.status.safeParse(searchParams.get('status')).data,
      search: shape.search.safeParse(searchParams.get('search')).data,
    },
    setFilters: (filters, options) => setSearchParams(formatFilters(filters), options),
  };
}
