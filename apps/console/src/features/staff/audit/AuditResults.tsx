import { type AuditEntry, formatCityDateTime } from '@civic/contract';
import { Anchor, Button, Group, Text } from '@mantine/core';
import { ClockCounterClockwiseIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useNow } from '../../../services';
import { EmptyState } from '../../../ui/EmptyState';
import { IconTile } from '../../../ui/IconTile';
import { QueryTable } from '../../../ui/QueryTable';
import { TextWithEmails } from '../../../ui/TextWithEmails';
import type { PagedQuery } from '../../../usePagedQuery';
import { useCategories } from '../../city/queries';
import { formatPermissions } from '../labels';
import { useOfficialsQuery } from '../queries';
import { ACTION_DETAILS } from './actionDetails';
import classes from './AuditResults.module.css';
import { describeAction, type DescriptionContext } from './describeAction';

const COLUMNS = [
  { header: 'What happened' },
  { header: 'Action', className: classes.action },
  { header: 'When', className: classes.time },
];

interface AuditResultsProps {
  query: PagedQuery<AuditEntry>;
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function AuditResults({ query, isFiltered, onClearFilters }: AuditResultsProps): ReactElement {
  const context = { now: useNow(), categories: useCategories(), officials: useOfficialsQuery().data ?? [] };

  const emptyState = isFiltered ? (
    <EmptyState icon={ClockCounterClockwiseIcon} title="No entries match" message="Try other dates, or fewer filters.">
      <Button variant="light" onClick={onClearFilters}>
        Show all entries
      </Button>
    </EmptyState>
  ) : (
    <EmptyState
      icon={ClockCounterClockwiseIcon}
      title="Nothing logged yet"
      message="Entries appear as officials work. Nobody can change or remove them here."
    />
  );

  return (
    <QueryTable
      label="Audit log"
      columns={COLUMNS}
      query={query}
      errorTitle="Can't load the audit log"
      emptyState={emptyState}
    >
      {query.data?.map((entry) => (
        <EntryRow key={entry.id} entry={entry} context={context} />
      ))}
    </QueryTable>
  );
}

function EntryRow({ entry, context }: { entry: AuditEntry; context: DescriptionContext }): ReactElement {
  const { label, icon } = ACTION_DETAILS[entry.action];
  const actor = entry.actorUid && (
    <Anchor component={Link} to={`/staff/${entry.actorUid}`} inherit fw={600}>
      {entry.actorName}
    </Anchor>
  );

  return (
    <tr>
      <td>
        <Group wrap="nowrap">
          <IconTile icon={icon} size={34} />
          <div style={{ overflowWrap: 'anywhere' }}>
            {actor ?? 'The server’s operator'} <TextWithEmails text={describeAction(entry, context)} />.
            {entry.action === 'changePermissions' && (
              <Text size="sm" c="dimmed">
                Before: {formatPermissions(entry.details.before)}. After: {formatPermissions(entry.details.after)}.
              </Text>
            )}
          </div>
        </Group>
      </td>
      <td className={classes.action}>{label}</td>
      <td>
        <time dateTime={entry.at}>{formatCityDateTime(entry.at, context.now, 'en')}</time>
      </td>
    </tr>
  );
}
