import {
  exportDatasetSchema,
  getDatasetExportUrl,
  getImportTemplateUrl,
  IMPORT_FIELDS,
  type ImportDataset,
} from '@civic/contract';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { DownloadSimpleIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { DataTable } from '../../ui/DataTable';
import { detectLanguage } from '../../ui/detectLanguage';
import classes from './CompactTable.module.css';

const COLUMNS = [
  { header: 'Column', className: classes.name },
  { header: 'Needed', className: classes.name },
  { header: 'Example' },
];

export function ColumnGuide({ dataset }: { dataset: ImportDataset }): ReactElement {
  const exportDataset = exportDatasetSchema.safeParse(dataset).data;

  return (
    <Stack gap="sm">
      <Group justify="space-between">
        <div>
          <Title order={3}>Columns</Title>
          <Text size="sm" c="dimmed">
            Your own headings work too: you can match them in the preview.
          </Text>
        </div>
        <Group gap={0}>
          {exportDataset && <DownloadButton url={getDatasetExportUrl(exportDataset)} label="Download saved list" />}
          <DownloadButton url={getImportTemplateUrl(dataset)} label="Download template" />
        </Group>
      </Group>
      <div className={classes.frame}>
        <DataTable label="Columns" columns={COLUMNS}>
          {IMPORT_FIELDS[dataset].map(({ name, label, isRequired, condition = 'Optional', example }) => (
            <tr key={name}>
              <Text component="td" fw={600}>
                {label}
              </Text>
              <td>{isRequired ? 'Required' : condition}</td>
              <Text component="td" c="dimmed" lang={detectLanguage(example)}>
                {example}
              </Text>
            </tr>
          ))}
        </DataTable>
      </div>
    </Stack>
  );
}

function DownloadButton({ url, label }: { url: string; label: string }): ReactElement {
  return (
    <Button
      component="a"
      href={url}
      download
      variant="subtle"
      size="sm"
      leftSection={<DownloadSimpleIcon weight="bold" />}
    >
      {label}
    </Button>
  );
}
