import { getImportTemplateUrl, IMPORT_FIELDS, type ImportDataset } from '@civic/contract';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { DownloadSimpleIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { DataTable } from '../../ui/DataTable';
import classes from './CompactTable.module.css';

const COLUMNS = [
  { header: 'Column', className: classes.name },
  { header: 'Needed', className: classes.name },
  { header: 'Example' },
];

export function ColumnGuide({ dataset }: { dataset: ImportDataset }): ReactElement {
  return (
    <Stack gap="sm">
      <Group justify="space-between">
        <div>
          <Title order={3}>Columns</Title>
          <Text size="sm" c="dimmed">
            Your own headings work too: you can match them in the preview.
          </Text>
        </div>
        <Button
          component="a"
          href={getImportTemplateUrl(dataset)}
          download
          variant="subtle"
          size="sm"
          leftSection={<DownloadSimpleIcon weight="bold" />}
        >
          Download template
        </Button>
      </Group>
      <div className={classes.frame}>
        <DataTable label="Columns" columns={COLUMNS}>
          {IMPORT_FIELDS[dataset].map(({ name, label, isRequired, condition = 'Optional', example }) => (
            <tr key={name}>
              <Text component="td" fw={600}>
                {label}
              </Text>
              <td>{isRequired ? 'Required' : condition}</td>
              <Text component="td" c="dimmed">
                {example}
              </Text>
            </tr>
          ))}
        </DataTable>
      </div>
    </Stack>
  );
}
