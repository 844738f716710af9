import { AUDIT_ACTIONS, auditQuerySchema } from '@civic/contract';
import { Button, Group } from '@mantine/core';
import { ArrowLeftIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { FilterSelect } from '../../../ui/FilterSelect';
import { Page, ResultsCard } from '../../../ui/Page';
import { PageTitle } from '../../../ui/PageTitle';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { DateFilter } from '../../complaints/queue/DateFilter';
import { useAuditLogQuery, useOfficialsQuery } from '../queries';
import { formatUrlFilters, useUrlFilters } from '../useUrlFilters';
import { ACTION_DETAILS } from './actionDetails';
import { AuditResults } from './AuditResults';

const filtersSchema = auditQuerySchema.omit({ cursor: true });
const ACTION_OPTIONS = AUDIT_ACTIONS.map((value) => ({ value, label: ACTION_DETAILS[value].label }));

export function AuditLogPage(): ReactElement {
  const { filters, setFilters } = useUrlFilters(filtersSchema);
  const query = useAuditLogQuery(filters);
  const { data: officials = [] } = useOfficialsQuery();
  const filterText = formatUrlFilters(filters);

  return (
    <Page
      title="Audit log"
      description="Who changed staff or city data, exported complaints or read health updates."
      actions={
        <Button
          component={Link}
          to="/staff"
          variant="light"
          flex="none"
          leftSection={<ArrowLeftIcon size={18} weight="bold" />}
        >
          Back to staff
        </Button>
      }
    >
      <PageTitle title="Audit log" />
      <Group gap="sm">
        <FilterSelect
          label="Action"
          resetLabel="All actions"
          options={ACTION_OPTIONS}
          value={filters.action}
          onChange={(action) => setFilters({ ...filters, action })}
        />
        <FilterSelect
          label="Official"
          resetLabel="All officials"
          options={officials.map(({ uid, name, username }) => ({ value: uid, label: `${name} (${username})` }))}
          value={filters.officialUid}
          onChange={(officialUid) => setFilters({ ...filters, officialUid })}
        />
        <DateFilter value={filters} onChange={(range) => setFilters({ ...filters, ...range })} />
      </Group>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      <ResultsCard key={filterText}>
        <AuditResults query={query} isFiltered={filterText !== ''} onClearFilters={() => setFilters({})} />
      </ResultsCard>
    </Page>
  );
}
