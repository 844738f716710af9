import { AUDIT_ACTIONS, auditQuerySchema } from '@civic/contract';
import { Button, Group } from '@mantine/core';
import { ArrowLeftIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { DateFilter } from '../../../ui/DateFilter';
import { FilterSelect } from '../../../ui/FilterSelect';
import { Page, ResultsCard } from '../../../ui/Page';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { formatUrlFilters, useUrlFilters } from '../../../ui/useUrlFilters';
import { useAuditLogQuery, useOfficialsQuery } from '../queries';
import { ACTION_DETAILS } from './actionDetails';
import { AuditResults } from './AuditResults';

const filtersSchema = auditQuerySchema.omit({ cursor: true });
const ACTION_OPTIONS = AUDIT_ACTIONS.map((value) => ({ value, label: ACTION_DETAILS[value].label }));

export function AuditLogPage(): ReactElement {
  const { filters, changeFilters, resetFilters } = useUrlFilters(filtersSchema);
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
      <Group gap="sm">
        <FilterSelect
          label="Action"
          resetLabel="All actions"
          options={ACTION_OPTIONS}
          value={filters.action}
          onChange={(action) => changeFilters({ action })}
        />
        <FilterSelect
          label="Official"
          resetLabel="All officials"
          fallbackLabel="One official"
          options={officials.map(({ uid, name, username }) => ({ value: uid, label: `${name} (${username})` }))}
          value={filters.officialUid}
          onChange={(officialUid) => changeFilters({ officialUid })}
        />
        <DateFilter eventLabel="Logged" value={filters} onChange={changeFilters} />
      </Group>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      <ResultsCard key={filterText}>
        <AuditResults query={query} isFiltered={filterText !== ''} onClearFilters={() => resetFilters()} />
      </ResultsCard>
    </Page>
  );
}
