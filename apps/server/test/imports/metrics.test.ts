import { expect } from 'vitest';
import { selectLighting, selectRevenue } from '../../src/features/dashboard/enteredFigures';
import { buildXlsx } from '../support/importFiles';
import { test } from '../support/imports';

test.for([
  ['Amount', '₹4,12,50,000'],
  ['Amount', 'Rs. 41,250,000.00/-'],
  ['Amount', '41.250.000,00'],
  ['Amount', '41\u00a0250\u00a0000,0'],
  ['Amount', '4.125E+07'],
  ['Amount', '౪౧౨౫౦౦౦౦'],
  ['Amount', '4.125 Cr'],
  ['Amount (₹ crore)', '4.125'],
  ['Amount', '4.125Cr'],
  ['Amount (Rs. in Crs)', '4.125'],
  ['Revenue (రూ. కోట్లలో)', '4.125'],
  ['Revenue (రూ. లక్షల్లో)', '412.5'],
  ['Total collection for FY 2026-27 (Rs.)', '41250000'],
  ['Revenue in lakhs', '412,5'],
])('reads the %s %s', async ([heading, cell], { editor, testServer }) => {
  await editor.importFile('metrics', `Month;${heading}\nDec 2026;${cell}`);

  expect(await selectRevenue(testServer.database)).toEqual([{ month: '2026-12', amount: 41_250_000 }]);
});

test('reads the unit under the heading', async ({ editor, testServer }) => {
  await editor.importFile('metrics', 'Month,Amount\n,(Rs. in Crs)\nDec 2026,48.25');

  expect(await selectRevenue(testServer.database)).toEqual([{ month: '2026-12', amount: 482_500_000 }]);
});

test.for([
  ["Amount (Rs '000s)", '000s'],
  ['Amount (Rs. Mn)', 'mn'],
  ['Amount in K', 'k'],
  ['Amount x 1000', 'x'],
  ['Amount ($)', '$'],
  ['Collection %', '%'],
  ['Revenue (రూ. వేలలో)', 'వేలలో'],
  ['Revenue (lakh crore)', 'crore'],
  ['Amount\n,(Rs. M)', 'm'],
])('refuses an amount under the heading %j', async ([heading, word], { editor }) => {
  const { errors } = await editor.importFile('metrics', `Month,${heading}\nDec 2026,48.25`);

  expect(errors).toMatchObject([{ message: expect.stringContaining(`its heading says “${word}”`) }]);
});

test.for(['(Rs. in lakhs)', 'Revenue in Crs', 'రూ. కోట్లలో', "(Rs '000s)", '(Rs. Mn)', '(₹ M)', 'All figures in K'])(
  'refuses an amount whose scale is only in the title %s',
  async (title, { editor }) => {
    const { errors } = await editor.importFile('metrics', `${title}\nMonth,Amount\nDec 2026,48.25`);

    expect(errors).toMatchObject([{ message: expect.stringContaining(`the file says “${title}”`) }]);
  },
);

test('reads rupees under a title with a scale if the heading says so', async ({ editor, testServer }) => {
  await editor.importFile('metrics', 'Target: 500 crores\nMonth,Value (rupees)\nDec 2026,4825');

  expect(await selectRevenue(testServer.database)).toEqual([{ month: '2026-12', amount: 4825 }]);
});

test('adds the month of a date cell to the stored months, in order', async ({ editor, testServer }) => {
  await editor.importFile('metrics', 'Month,Amount\nDec 2026,20');

  await editor.importFile(
    'metrics',
    await buildXlsx({
      Revenue: [
        ['Month', 'Amount'],
        [new Date('2026-11-01'), 0.1 + 0.2],
        ['Total', 0.3],
      ],
    }),
  );

  expect(await selectRevenue(testServer.database)).toEqual([
    { month: '2026-11', amount: 0.3 },
    { month: '2026-12', amount: 20 },
  ]);
});

test('changes one count of street lights and keeps the other', async ({ editor, testServer }) => {
  await editor.importFile('metrics', 'key,label,value\nstreetLighting,working,"1,02,400"\nstreetLighting,faulty,310');

  await editor.importFile('metrics', 'Status,Count\nNot working,295');

  expect(await selectLighting(testServer.database)).toEqual({ working: 102_400, faulty: 295 });
});
