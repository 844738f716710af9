import { type ColumnMapping, IMPORT_FIELDS, type ImportDataset, type ImportResult } from '@civic/contract';
import { NativeSelect, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { DataTable } from '../../ui/DataTable';
import { detectLanguage } from '../../ui/detectLanguage';
import classes from './CompactTable.module.css';

const COLUMNS = [
  { header: 'Field', className: classes.name },
  { header: 'Column in your file', className: classes.choice },
  { header: 'First values' },
];

interface ColumnMatchesProps {
  dataset: ImportDataset;
  columns: ImportResult['columns'];
  mapping: ColumnMapping;
  onChange: (fieldName: string, columnName: string | null) => void;
}

export function ColumnMatches({ dataset, columns, mapping, onChange }: ColumnMatchesProps): ReactElement {
  const columnNames = columns.map(({ name }) => name);
  return (
    <Stack gap="sm">
      <Title order={3}>Matched columns</Title>
      <div className={classes.frame}>
        <DataTable label="Matched columns" columns={COLUMNS}>
          {IMPORT_FIELDS[dataset].map((field) => {
            const column = columns.find(({ name }) => name === mapping[field.name]);
            const samples = column?.samples.join(' · ') ?? '';
            return (
              <tr key={field.name}>
                <Text component="td" fw={600}>
                  {field.label}
                </Text>
                <td>
                  <NativeSelect
                    aria-label={`Column for ${field.label}`}
                    data={[{ value: '', label: field.isRequired ? 'Choose a column' : 'Not imported' }, ...columnNames]}
                    value={column?.name ?? ''}
                    error={field.isRequired && !column}
                    onChange={(event) => onChange(field.name, event.target.value || null)}
                  />
                </td>
                <td>
                  <Text c="dimmed" truncate lang={detectLanguage(samples)}>
                    {samples}
                  </Text>
                </td>
              </tr>
            );
          })}
        </DataTable>
      </div>
    </Stack>
  );
}
