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
import * as z from 'zod';
import { type UrlFilters, useUrlFilters } from '../../../ui/useUrlFilters';
import { useCategories } from '../../city/queries';
import { useOfficial } from '../../session/officialContext';

const urlSchema = queueFiltersSchema.extend({
  view: queueViewSchema.default('open'),
  layout: z.literal('map').optional(),
});

interface QueueFiltersState extends UrlFilters<z.infer<typeof urlSchema>> {
  filters: QueueFilters;
  /** Undefined selects the list. */
  layout: 'map' | undefined;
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

/** Keeps the filters and the layout in the URL. A filter that cannot apply is ignored. */
export function useQueueFilters(): QueueFiltersState {
  const official = useOfficial();
  const categories = useCategories();
  const urlFilters = useUrlFilters(urlSchema);
  const { layout, ...filters } = urlFilters.filters;
  const isUnknownCategory = categories.length > 0 && !categories.some(({ code }) => code === filters.category);

  return {
    ...urlFilters,
    layout,
    filters: {
      ...filters,
      view: getAvailableViews(official).includes(filters.view) ? filters.view : 'open',
      category: isUnknownCategory ? undefined : filters.category,
      officerUid: hasPermission(official, 'assignComplaints') ? filters.officerUid : undefined,
      to: isOrderedDateRange(filters) ? filters.to : undefined,
    },
  };
}
