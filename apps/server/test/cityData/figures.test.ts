import {
  deleteRevenueFigure,
  getCityFigures,
  getDashboard,
  saveLightingFigures,
  saveRevenueFigure,
} from '@civic/contract';
import { expect } from 'vitest';
import { sendConcurrently } from '../support/concurrency';
import { listAuditDetails, test } from './support';

const COUNTS = { working: 900, faulty: 100 };

function addRevenue(editor, month, amount = 500) {
  return saveRevenueFigure(editor.connection, { month, amount, previousAmount: null });
}

async function getSeries(editor, metricKey) {
  return (await getDashboard(editor.connection)).items.find(({ key }) => key === metricKey).series;
}

test('shows entered revenue on the dashboard, oldest first', async ({ editor }) => {
  await addRevenue(editor, '2098-12', '₹48.2 crore');
  await addRevenue(editor, '2098-11', 4210.5);

  expect(await getSeries(editor, 'revenue')).toEqual([
    { label: '2098-11', value: 4210.5 },
    { label: '2098-12', value: 482_000_000 },
  ]);
});

test('keeps every month of concurrent requests', async ({ editor }) => {
  await sendConcurrently(5, (index) => addRevenue(editor, `2098-0${index + 1}`));

  expect((await getCityFigures(editor.connection)).revenue).toHaveLength(5);
});

test('shows only the latest 12 months on the dashboard', async ({ editor }) => {
  const months = Array.from({ length: 13 }, (_value, index) => `${2080 + index}-01`);
  for (const month of months) await addRevenue(editor, month);

  expect((await getSeries(editor, 'revenue')).map(({ label }) => label)).toEqual(months.slice(1));
});

test('refuses a month that has not begun', async ({ editor }) => {
  await expect(addRevenue(editor, '2099-02')).rejects.toMatchObject({ fields: { month: 'futureMonth' } });
});

test('refuses to replace an amount that the sender has not seen', async ({ editor }) => {
  await addRevenue(editor, '2098-12', 500);

  await expect(addRevenue(editor, '2098-12', 600)).rejects.toMatchObject({ status: 409 });
});

test('refuses to delete an amount that the sender has not seen', async ({ editor }) => {
  await addRevenue(editor, '2098-12', 500);

  const request = deleteRevenueFigure(editor.connection, { month: '2098-12', amount: 400 });

  await expect(request).rejects.toMatchObject({ status: 409 });
});

test('deletes one month', async ({ editor }) => {
  for (const month of ['2098-11', '2098-12']) await addRevenue(editor, month, 500);

  await deleteRevenueFigure(editor.connection, { month: '2098-12', amount: 500 });

  expect(await getSeries(editor, 'revenue')).toEqual([{ label: '2098-11', value: 500 }]);
});

test('shows the street lighting counts on the dashboard', async ({ editor }) => {
  await saveLightingFigures(editor.connection, { ...COUNTS, previousCounts: null });

  expect(await getSeries(editor, 'streetLighting')).toEqual([
    { label: 'working', value: 900 },
    { label: 'faulty', value: 100 },
  ]);
});

test('refuses to replace counts that the sender has not seen', async ({ editor }) => {
  await saveLightingFigures(editor.connection, { ...COUNTS, previousCounts: null });

  const request = saveLightingFigures(editor.connection, {
    working: 1,
    faulty: 2,
    previousCounts: { ...COUNTS, faulty: 99 },
  });

  await expect(request).rejects.toMatchObject({ status: 409 });
});

test('audits the changes of figures', async ({ testServer, editor }) => {
  await addRevenue(editor, '2098-12', 500);
  await saveRevenueFigure(editor.connection, { month: '2098-12', amount: 600, previousAmount: 500 });
  await saveLightingFigures(editor.connection, { ...COUNTS, previousCounts: null });

  expect(await listAuditDetails(testServer, editor)).toEqual([
    { dataset: 'metrics', name: 'Revenue of December 2098', change: 'created' },
    { dataset: 'metrics', name: 'Revenue of December 2098', change: 'edited' },
    { dataset: 'metrics', name: 'Street lighting', change: 'created' },
  ]);
});
