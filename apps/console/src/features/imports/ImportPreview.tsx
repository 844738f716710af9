import type { ImportResult } from '@civic/contract';
import { InfoIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { formatShortList } from '../../ui/formatList';
import { Notice } from '../../ui/Notice';
import { RowCounts } from './RowCounts';
import { RowErrors } from './RowErrors';

export function ImportPreview({ preview }: { preview: ImportResult }): ReactElement {
  const { skippedRows } = preview;
  return (
    <>
      {preview.isChoiceRequired ? (
        <Notice tone="warning" title="Can't import this yet">
          {preview.errors[0]?.message}
        </Notice>
      ) : (
        <RowCounts preview={preview} />
      )}
      {preview.invalidCount > 0 && <RowErrors preview={preview} />}
      {skippedRows.length > 0 && (
        <Notice tone="neutral" icon={InfoIcon} title="Titles, totals, notes and extra headings are left out">
          {formatShortList(skippedRows.map(({ rowNumber, text }) => `“${text}” (row ${rowNumber})`))}
        </Notice>
      )}
    </>
  );
}
