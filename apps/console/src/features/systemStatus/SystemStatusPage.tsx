import type { SystemState, SystemStatus } from '@civic/contract';
import { CheckCircleIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useNavigate, useParams } from 'react-router';
import { Notice } from '../../ui/Notice';
import { ResultsCard } from '../../ui/Page';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { SettingsPage } from '../settings/SettingsPage';
import { useSystemStatusesQuery } from './queries';
import { SystemPanel } from './SystemPanel';
import { SYSTEM_STATUS_PATH, SYSTEMS } from './systems';
import { SystemTable } from './SystemTable';

const PROBLEM_STATES: SystemState[] = ['failing', 'hasFailedDeliveries', 'delayed'];

export function SystemStatusPage(): ReactElement {
  const { system } = useParams();
  const navigate = useNavigate();
  const query = useSystemStatusesQuery();
  const selectedStatus = query.data?.find((status) => status.system === system);
  const panel = selectedStatus && (
    <SystemPanel key={system} status={selectedStatus} onClose={() => navigate(SYSTEM_STATUS_PATH)} />
  );

  return (
    <SettingsPage panel={panel}>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      {query.isSuccess && <Summary statuses={query.data} />}
      <ResultsCard>
        <SystemTable query={query} />
      </ResultsCard>
    </SettingsPage>
  );
}

function Summary({ statuses }: { statuses: SystemStatus[] }): ReactElement {
  const names = statuses
    .filter(({ state }) => PROBLEM_STATES.includes(state))
    .map(({ system }) => SYSTEMS[system].name);
  if (names.length === 0) return <Notice tone="success" icon={CheckCircleIcon} title="No system needs attention" />;
  return <Notice tone="warning" title={`Needs attention: ${names.join(', ')}`} />;
}
