import type { BinRecord } from '@civic/contract';
import type { ReactElement } from 'react';
import { BinLabel } from './BinLabel';
import classes from './BinLabelsPage.module.css';

const LABELS_PER_SHEET = 8;

export function countSheets(labelCount: number): number {
  return Math.ceil(labelCount / LABELS_PER_SHEET);
}

export function LabelSheets({ bins }: { bins: BinRecord[] }): ReactElement[] {
  return Array.from({ length: countSheets(bins.length) }, (_, sheetIndex) => (
    <div key={sheetIndex} className={classes.sheet}>
      {bins.slice(sheetIndex * LABELS_PER_SHEET, (sheetIndex + 1) * LABELS_PER_SHEET).map((bin) => (
        <BinLabel key={bin.id} bin={bin} />
      ))}
    </div>
  ));
}
