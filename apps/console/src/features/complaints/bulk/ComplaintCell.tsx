import type { StaffComplaintSummary } from '@civic/contract';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useCategoryName } from '../../city/queries';
import { getAddressLabel, getIdLabel } from '../labels';

export function ComplaintCell({ complaint }: { complaint: StaffComplaintSummary }): ReactElement {
  return (
    <td>
      <Text fw={600} inherit>
        {useCategoryName(complaint.category)}
      </Text>
      <Text size="sm" c="dimmed">
        {getIdLabel(complaint)} · {getAddressLabel(complaint)}
      </Text>
    </td>
  );
}
