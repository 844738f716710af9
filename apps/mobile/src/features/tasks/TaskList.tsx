import { type Coordinates, getDistanceM } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrafts } from '../../drafts/useDrafts';
import { CardList, ListToolbar, type Pagination } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { QueryPlaceholder, type QueryStatus } from '../../ui/QueryPlaceholder';
import { RefreshButton } from '../../ui/RefreshButton';
import { ListSkeleton } from '../../ui/Skeleton';
import { getCategoryTile } from '../city/categoryTiles';
import { useCurrentLocation } from '../location/useCurrentLocation';
import { PushOffer } from '../notifications/PushOffer';
import type { Task } from './groupTasks';
import { TaskCard } from './TaskCard';
import { UpdateDraftCard } from './UpdateDraftCard';

interface TaskListProps {
  state: Task['state'];
  tasks: Task[];
  query: QueryStatus;
  pagination: Pagination | undefined;
  /** If present, each card shows its distance from here. */
  position?: Coordinates;
}

/** Refused updates come first, whichever list is shown: their task may be in neither. */
export function TaskList({ state, tasks, query, pagination, position }: TaskListProps): ReactElement {
  const { t } = useTranslation();
  const refusedUpdates = useDrafts('statusUpdate').filter(({ refusal }) => refusal !== null);
  const pushOffer = (
    <PushOffer style={{ marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm }} />
  );
  const placeholder = (
    <QueryPlaceholder
      query={query}
      errorTitle={t('tasks.failed')}
      skeleton={<ListSkeleton rowCount={4} tileSize={72} hasButtonRow />}
    >
      <EmptyState
        tiles={[getCategoryTile('pothole'), getCategoryTile('binClearance')]}
        title={t(`tasks.empty.${state}.title`)}
        message={t(`tasks.empty.${state}.message`)}
      >
        {state === 'open' && <RefreshButton onRefresh={query.refetch} />}
      </EmptyState>
    </QueryPlaceholder>
  );
  return (
    <CardList
      items={[...refusedUpdates, ...tasks]}
      renderItem={(item) =>
        'reports' in item ? <TaskCard task={item} position={position} /> : <UpdateDraftCard draft={item} />
      }
      header={state === 'open' && refusedUpdates.length === 0 ? pushOffer : undefined}
      placeholder={placeholder}
      onRefresh={query.refetch}
      pagination={pagination}
    />
  );
}

/** Keeps the order of `tasks` until there is a GPS fix. */
export function NearestTaskList({ tasks, ...listProps }: TaskListProps): ReactElement {
  const { t } = useTranslation();
  const { fix, failure, isLocating, requestFix } = useCurrentLocation();
  const sortedTasks = fix
    ? [...tasks].sort((first, second) => getDistanceM(fix, first.reports[0]) - getDistanceM(fix, second.reports[0]))
    : tasks;
  const action = failure && { label: t(`location.failures.${failure}.action`), onPress: () => void requestFix() };

  /** The officer moves during the day, so a refresh also takes a new fix. It does not wait for one: that can take 90 s. */
  function refreshTasks(): Promise<unknown> {
    if (fix) void requestFix();
    return listProps.query.refetch();
  }

  return (
    <>
      {!fix && (
        <ListToolbar>
          {isLocating && <Notice tone="info" icon={GpsFixIcon} message={t('location.locatingTitle')} />}
          {failure === 'notAsked' && (
            <Notice tone="info" icon={GpsFixIcon} message={t('tasks.locationPurpose')} action={action} />
          )}
          {failure && failure !== 'notAsked' && (
            <Notice tone="warning" message={t(`location.failures.${failure}.title`)} action={action} />
          )}
        </ListToolbar>
      )}
      {/* The key returns the list to its top when the order changes. */}
      <TaskList
        key={String(fix === undefined)}
        {...listProps}
        tasks={sortedTasks}
        query={{ ...listProps.query, refetch: refreshTasks }}
        position={fix}
      />
    </>
  );
}
