import { MAX_OPEN_TASK_COUNT } from '@civic/contract/phone';
import { router } from 'expo-router';
import { SortAscendingIcon } from 'phosphor-react-native/src/icons/SortAscending';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/useSession';
import { ListToolbar } from '../../ui/CardList';
import { Chip, ChipGroup } from '../../ui/Chip';
import { FilterBar } from '../../ui/FilterBar';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { LargeHeader } from '../../ui/ScreenHeader';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { NotificationBell } from '../notifications/NotificationBell';
import type { Task } from './groupTasks';
import { NearestTaskList, TaskList } from './TaskList';
import { useTasks } from './taskQueries';
import { UnsentUpdatesNotice } from './UnsentUpdatesNotice';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<Task['state']>('open');
  const [isSortedByDistance, setIsSortedByDistance] = useState(false);
  const { tasks, openQuery, doneQuery } = useTasks();
  const isOpenList = state === 'open';
  const query = isOpenList ? openQuery : doneQuery;
  const openTaskCount = tasks.filter((task) => task.state === 'open').length;
  const stateOptions = [
    {
      value: 'open',
      label: openQuery.data && openTaskCount > 0 ? `${t('tasks.open')} ${openTaskCount}` : t('tasks.open'),
    },
    { value: 'done', label: t('tasks.done') },
  ] as const;
  const List = isOpenList && isSortedByDistance ? NearestTaskList : TaskList;

  return (
    <Screen header={<TasksHeader />}>
      <ListToolbar>
        <StaleDataNotice query={query} />
        <UnsentUpdatesNotice />
        {isOpenList && openQuery.data?.length === MAX_OPEN_TASK_COUNT && (
          <Notice tone="info" message={t('tasks.truncated', { maxCount: MAX_OPEN_TASK_COUNT })} />
        )}
        <FilterBar>
          <ChipGroup label={t('complaints.filterLabel')} options={stateOptions} value={state} onChange={setState} />
          {isOpenList && openTaskCount > 0 && (
            <Chip
              icon={SortAscendingIcon}
              label={t(isSortedByDistance ? 'tasks.sortOrders.distance' : 'tasks.sortOrders.due')}
              onPress={() => setIsSortedByDistance(!isSortedByDistance)}
            />
          )}
        </FilterBar>
      </ListToolbar>
      <List
        key={state}
        state={state}
        tasks={tasks.filter((task) => task.state === state)}
        query={query}
        pagination={isOpenList ? undefined : doneQuery}
      />
    </Screen>
  );
}

function TasksHeader(): ReactElement {
  const { t } = useTranslation();
  const { name, designation, wardNos } = useAccount().user;
  const wardLabels =
    wardNos.length > 2
      ? [t('tasks.wardCount', { wardCount: wardNos.length })]
      : wardNos.map((wardNo) => t('city.ward', { wardNo }));
  return (
    <LargeHeader
      title={t('tasks.title')}
      subtitle={[designation ?? name, ...wardLabels].join(', ')}
      actions={
        <>
          <NotificationBell variant="plain" />
          <IconButton
            icon={UserCircleIcon}
            label={t('navigation.profile')}
            onPress={() => router.navigate('/official-profile')}
          />
        </>
      }
    />
  );
}
