import { formatCityDate, isOverdue, type StaffComplaintSummary } from '@civic/contract';
import { Box, Text, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';
import { useNow } from '../../../services';
import { RowLink } from '../../../ui/DataTable';
import { SelectionCell } from '../../../ui/SelectionControls';
import type { RowSelection } from '../../../ui/useRowSelection';
import { useCategoryName } from '../../city/queries';
import { useOfficial } from '../../session/officialContext';
import { type ActionTriggerProps, getAvailableActions } from '../actions/availableActions';
import { FollowerBadge } from '../FollowerBadge';
import { formatDueTime } from '../formatDueTime';
import { getAddressLabel, getIdLabel } from '../labels';
import { StatusBadge } from '../StatusBadge';
import classes from './QueueTable.module.css';

interface QueueRowProps extends ActionTriggerProps {
  selection: RowSelection | undefined;
}

export function QueueRow({ complaint, selection, onAction }: QueueRowProps): ReactElement {
  const { search } = useLocation();
  const categoryName = useCategoryName(complaint.category);
  const canAssign = getAvailableActions(useOfficial(), complaint).includes('assign');

  return (
    <tr>
      {selection && <SelectionCell selection={selection} id={complaint.id} rowName={getIdLabel(complaint)} />}
      <td>
        <RowLink
          to={{ pathname: `/complaints/${complaint.id}`, search }}
          title={categoryName}
          subtitle={
            <>
              {getIdLabel(complaint)} <FollowerBadge followerCount={complaint.followerCount} />
            </>
          }
        />
      </td>
      <td className={classes.location}>{getAddressLabel(complaint)}</td>
      <td>
        <StatusBadge status={complaint.status} />
      </td>
      <td className={classes.officer}>
        {canAssign ? (
          <UnstyledButton className={classes.assign} onClick={() => onAction({ kind: 'assign', complaint })}>
            Assign
          </UnstyledButton>
        ) : (
          complaint.assigneeName
        )}
      </td>
      <td>
        <DueTime complaint={complaint} />
      </td>
    </tr>
  );
}

function DueTime({ complaint }: { complaint: StaffComplaintSummary }): ReactElement {
  const now = useNow();
  if (complaint.resolvedAt) {
    return (
      <Text c="dimmed" inherit>
        Done{' '}
        <Box component="span" display="inline-block">
          {formatCityDate(complaint.resolvedAt, now, 'en')}
        </Box>
      </Text>
    );
  }
  return (
    <span className={isOverdue(complaint, now) ? classes.overdue : undefined}>
      {formatDueTime(complaint.dueAt, now)}
    </span>
  );
}
