import { buildErrorParams, isFutureMonth, lightingInputSchema, revenueInputSchema } from '@civic/contract';
import * as z from 'zod';
import type { Dependencies } from '../../../dependencies';
import { saveLighting, saveRevenue, selectLighting, selectRevenue } from '../../dashboard/enteredFigures';
import { createAmountCellSchema, createLightCountCellSchema } from '../cells/amounts';
import { CellProblem, createCellSchema } from '../cells/cellSchema';
import { createMonthParser } from '../cells/months';
import { LEADING_ROW_COUNT } from '../files/limits';
import type { Importer } from '../rows/importer';
import type { MatchedTable } from '../table/readTable';

const WORKING_STATUS = /^(?:working|functional|glowing)(?: lights)?$/i;
const FAULTY_STATUS = /^(?:faulty|no[nt][ -]?(?:working|functional|glowing))(?: lights)?$/i;

interface Figure {
  key: 'revenue' | 'streetLighting';
  /** A month, "working" or "faulty". */
  label: string;
  value: number;
}

const statusCellSchema = createCellSchema((text) => {
  if (WORKING_STATUS.test(text)) return 'working';
  return FAULTY_STATUS.test(text) ? 'faulty' : new CellProblem('is neither Working nor Faulty.');
});

/** Sets the row's `key` from its Figure cell or, if that is empty, from its label. */
function identifyFigure(cells: Record<string, string>): unknown {
  const { key, label = '' } = cells;
  if (key === undefined)
    return { ...cells, key: WORKING_STATUS.test(label) || FAULTY_STATUS.test(label) ? 'streetLighting' : 'revenue' };
  if (/^revenue$/i.test(key)) return { ...cells, key: 'revenue' };
  return /^(?:street[ _-]?)?light(?:s|ing)?$/i.test(key) ? { ...cells, key: 'streetLighting' } : cells;
}

export async function createMetricImporter(
  dependencies: Dependencies,
  table: MatchedTable,
): Promise<Importer<Figure, Figure>> {
  const { database, clock } = dependencies;
  const storedRevenue = await selectRevenue(database);
  const storedLighting = await selectLighting(database);
  const labelIndex = table.columns.findIndex(({ name }) => name === table.mapping.label);
  const parseMonth = createMonthParser(
    table.dataRows.slice(0, LEADING_ROW_COUNT).map(({ cells }) => cells[labelIndex] ?? ''),
  );
  const revenueRowSchema = z.object({
    key: z.literal('revenue'),
    label: createCellSchema(parseMonth)
      .pipe(revenueInputSchema.shape.month)
      .refine((month) => !isFutureMonth(month, clock.now()), buildErrorParams('futureMonth')),
    value: createAmountCellSchema(table),
  });
  const lightingRowSchema = z.object({
    key: z.literal('streetLighting'),
    label: statusCellSchema,
    value: createLightCountCellSchema(table),
  });
  const figureSchema = z.discriminatedUnion(
    'key',
    [revenueRowSchema, lightingRowSchema],
    'is neither Revenue nor Street lighting. The other figures are calculated.',
  );

  return {
    rowSchema: z.preprocess(identifyFigure, figureSchema),
    storedRecords: [
      ...storedRevenue.map(({ month, amount }): Figure => ({ key: 'revenue', label: month, value: amount })),
      ...Object.entries<number>(storedLighting ?? {}).map(([label, value]): Figure => ({
        key: 'streetLighting',
        label,
        value,
      })),
    ],
    getKey: ({ label }) => label,
    keyDescription: { fieldName: 'label', text: 'month or status' },
    buildRecord: (figure) => figure,
    checkRecord({ key }, figures) {
      const isIncomplete = key === 'streetLighting' && !storedLighting && getEntries(figures, key).length === 1;
      return isIncomplete
        ? [{ fieldName: 'label', message: 'is only one of the two counts. Give both Working and Faulty.' }]
        : [];
    },
    async saveRecords(figures) {
      const amounts = getEntries(figures, 'revenue');
      const lightCounts = getEntries(figures, 'streetLighting');
      if (amounts.length > 0) {
        const amountsByMonth = new Map([
          ...storedRevenue.map(({ month, amount }) => [month, amount] as const),
          ...amounts,
        ]);
        await saveRevenue(
          dependencies,
          Array.from(amountsByMonth, ([month, amount]) => ({ month, amount })),
        );
      }
      if (lightCounts.length > 0) {
        await saveLighting(
          dependencies,
          lightingInputSchema.parse({ ...storedLighting, ...Object.fromEntries(lightCounts) }),
        );
      }
    },
  };
}

function getEntries(figures: Figure[], key: Figure['key']): [string, number][] {
  return figures.filter((figure) => figure.key === key).map(({ label, value }) => [label, value]);
}
