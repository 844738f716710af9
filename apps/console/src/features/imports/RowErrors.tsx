import { type ImportResult, MAX_REPORTED_ROW_COUNT } from '@civic/contract';
import { Box, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { DataTable } from '../../ui/DataTable';
import { formatQuantity } from '../../ui/formatQuantity';
import { TextWithEmails } from '../../ui/TextWithEmails';
import classes from './CompactTable.module.css';

export function RowErrors({ preview: { errors, invalidCount, format } }: { preview: ImportResult }): ReactElement {
  const rowLabel = format === 'geojson' ? 'Feature' : 'Row';
  const columns = [
    { header: rowLabel, className: classes.rowNumber },
    { header: 'Column', className: classes.name },
    { header: 'Problem' },
  ];
  return (
    <Stack gap="sm">
      <div role="alert">
        <Title order={3}>{formatQuantity(invalidCount, rowLabel.toLowerCase())} to correct</Title>
        <Text size="sm" c="dimmed">
          Correct the file, save it and choose it again.
          {errors.length === MAX_REPORTED_ROW_COUNT &&
            ` These are the first ${formatQuantity(MAX_REPORTED_ROW_COUNT, 'problem')}.`}
        </Text>
      </div>
      <Box role="group" aria-label="List of problems" tabIndex={0} className={classes.frame} mah={236}>
        <DataTable label="Problems" columns={columns}>
          {errors.map(({ rowNumber, column, message }, index) => (
            <tr key={index}>
              <Text component="td" fw={600}>
                {rowNumber}
              </Text>
              <td>{column ?? 'All'}</td>
              <td>
                <TextWithEmails text={message} />
              </td>
            </tr>
          ))}
        </DataTable>
      </Box>
    </Stack>
  );
}
