import { expect } from 'vitest';
import { buildXlsx } from '../support/importFiles';
import { test } from '../support/imports';

/** U+200C keeps two consonants from forming a conjunct. */
const TELUGU_NAME = 'బస్\u200cస్టాండ్';

test.for([
  'Name,Name in Telugu',
  'Name,nameTelugu',
  'Name,Telugu name',
  'Name,పేరు',
  'Name (English),Name (తెలుగు)',
  'Name in English,తెలుగులో పేరు',
  'name:en,name:te',
  'Location Name,Location Name [Telugu]',
])('reads both names under the headings %s', async (headings, { editor }) => {
  await editor.importFile('toilet', `${headings},Lat,Lng\nBus stand,${TELUGU_NAME},17.72,83.31`);

  expect(await editor.selectRows('pois')).toMatchObject([{ name: 'Bus stand', nameTelugu: TELUGU_NAME }]);
});

test('reads a lone Telugu heading as the name only', async ({ editor }) => {
  await editor.importFile('toilet', `పేరు,Lat,Lng\n${TELUGU_NAME},17.72,83.31`);

  expect(await editor.selectRows('pois')).toMatchObject([{ name: TELUGU_NAME, nameTelugu: '' }]);
});

test('adds Telugu text from a workbook to a stored contact', async ({ editor }) => {
  await editor.importFile('contacts', 'Dept,Post,Phone\nHealth,Officer,101');
  const rows = [
    ['Dept', 'శాఖ', 'Post', 'Post (Telugu)', 'Phone'],
    ['Health', 'ఆరోగ్యం', 'Officer', 'అధికారి', 101],
  ];

  await editor.importFile('contacts', await buildXlsx({ List: rows }));

  expect(await editor.selectRows('contacts')).toMatchObject([{ departmentTelugu: 'ఆరోగ్యం', designationTelugu: 'అధికారి' }]);
});

test.for([
  ['toilet', 'Name,Lat,Lng', 'Market,17.72,83.31', 'Name in Telugu,Details in Telugu'],
  ['contacts', 'Dept,Post,Phone', 'Health,Officer,101', 'Department in Telugu,Designation in Telugu'],
])(
  'keeps the Telugu text of %s if its columns are absent or empty',
  async ([dataset, headings, cells, teluguHeadings], { editor }) => {
    await editor.importFile(dataset, `${headings},${teluguHeadings}\n${cells},ఒకటి,రెండు`);

    const results = [
      await editor.importFile(dataset, `${headings}\n${cells}`),
      await editor.importFile(dataset, `${headings},${teluguHeadings}\n${cells},,`),
    ];

    expect(results).toMatchObject([{ unchangedCount: 1 }, { unchangedCount: 1 }]);
  },
);

test('reports Telugu text that a legacy encoding has replaced', async ({ editor }) => {
  const { errors } = await editor.importFile('toilet', 'Name,Name in Telugu,Lat,Lng\nMarket,????????,17.72,83.31');

  expect(errors).toMatchObject([{ column: 'Name in Telugu', message: expect.stringContaining('lost letters') }]);
});
