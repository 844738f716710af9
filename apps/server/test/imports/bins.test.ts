import { expect } from 'vitest';
import { buildXlsx } from '../support/importFiles';
import { test } from '../support/imports';
import { createOfficial } from '../support/users';

const buildCsv = (heading, value) => `Bin No,Ward,Lat,Lng,${heading}\n18-032,Ward 18,17.74,83.33,${value}`;

test('gives a new bin its QR payload', async ({ editor }) => {
  await editor.importFile('bins', buildCsv('QR', ''));

  expect(await editor.selectRows('bins')).toMatchObject([{ id: '18-032', wardNo: 18, qrPayload: 'CITYBIN:18032' }]);
});

test.for([
  ['Bin number', '18-032'],
  ['Bin ID', '18-032'],
  ['Bin No.,Bin ID', '1,18-032'],
])('finds the bin number under the headings %j', async ([headings, cells], { editor }) => {
  await editor.importFile('bins', `${headings},Ward,Lat,Lng\n${cells},18,17.74,83.33`);

  expect(await editor.selectRows('bins')).toMatchObject([{ id: '18-032' }]);
});

test('keeps the stored values of absent columns and empty cells', async ({ editor }) => {
  await editor.importFile('bins', buildCsv('QR,Officer,Active', `OLD-LABEL,${editor.username},No`));

  await editor.importFile('bins', 'Bin No,Ward,Lat,Lng,QR\nbin 18 032,19,17.74,83.33,');

  expect(await editor.selectRows('bins')).toMatchObject([
    { id: '18-032', wardNo: 19, qrPayload: 'OLD-LABEL', officerUid: editor.uid, active: false },
  ]);
});

test('changes the QR payload that the file gives', async ({ editor }) => {
  await editor.importFile('bins', buildCsv('QR', ''));

  await editor.importFile('bins', buildCsv('QR', 'NEW-LABEL'));

  expect(await editor.selectRows('bins')).toMatchObject([{ qrPayload: 'NEW-LABEL' }]);
});

test.for([
  ['101,102', '102,A', 'is the QR payload of bin 101'],
  ['102,A', '101,102', 'would have the number of bin 102 as its QR payload'],
])('after the number and payload %s, refuses %s', async ([firstRow, secondRow, expectedMessage], { editor }) => {
  const csv = `Bin,QR,Ward,GPS\n${firstRow},18,17.74 83.33\n${secondRow},18,17.74 83.33`;

  const { errors } = await editor.importFile('bins', csv);

  expect(errors).toMatchObject([{ rowNumber: 3, message: expect.stringContaining(expectedMessage) }]);
});

test("replaces the saved payloads of two bins that have each other's number", async ({ testServer, editor }) => {
  const position = { wardNo: 18, lat: 17.74, lng: 83.33 };
  const bins = [
    { ...position, id: '101', qrPayload: '102' },
    { ...position, id: '102', qrPayload: '101' },
  ];
  await testServer.database.insertInto('bins').values(bins).execute();

  const result = await editor.importFile('bins', 'Bin,QR,Ward,GPS\n101,A,18,17.74 83.33\n102,B,18,17.74 83.33');

  expect(result).toMatchObject({ isImported: true, updatedCount: 2 });
});

test("accepts a bin's own number as its payload", async ({ editor }) => {
  await editor.importFile('bins', buildCsv('QR', '18-032'));

  expect(await editor.selectRows('bins')).toMatchObject([{ qrPayload: '18-032' }]);
});

test('finds the officer by name', async ({ editor }) => {
  await editor.importFile('bins', buildCsv('Officer', 'd prasad'));

  expect(await editor.selectRows('bins')).toMatchObject([{ officerUid: editor.uid }]);
});

test('does not choose between officers of one name', async ({ editor, testServer }) => {
  await createOfficial(testServer, { name: editor.name });

  const { errors } = await editor.importFile('bins', buildCsv('Officer', editor.name));

  expect(errors[0].message).toContain('several officials');
});

test('does not overwrite bin 1-11 with bin 11-1', async ({ editor }) => {
  await editor.importFile('bins', 'Bin,Ward,GPS\n1-11,1,17.93 83.42');

  const { errors } = await editor.importFile('bins', 'Bin,Ward,GPS\n11-1,11,17.76 83.31');

  expect(errors[0].message).toContain('cannot be told from bin 1-11');
});

const buildIdCsv = (...ids) => ['Bin,Ward,GPS', ...ids.map((id) => `${id},18,17.74 83.33`)].join('\n');

test.for([
  ['32', '0032'],
  ['0032', '32'],
  ['18.1', '18.10'],
  ['18-32', '18-032'],
  ['12000', '12E3'],
  ['1234567890123450', '1234567890123451'],
  ['07/12/26', '7-12'],
  ['12/07/26', '7-12'],
  ['46363', '7-12'],
])('refuses the ID %s that could be the stored bin %s', async ([id, storedId], { editor }) => {
  await editor.importFile('bins', buildIdCsv(storedId));

  const { errors } = await editor.importFile('bins', buildIdCsv(id));

  expect(errors).toMatchObject([{ column: 'Bin', message: expect.stringContaining(`could be bin ${storedId},`) }]);
});

test.for(['07-Dec', 'Jul-12', '07-Dec-26', '7 Dec 2026', '07-12-2026', '7/12/2026', '2026/12/07'])(
  'refuses the date %s as an ID',
  async (id, { editor }) => {
    const { errors } = await editor.importFile('bins', buildIdCsv(id));

    expect(errors).toMatchObject([{ column: 'Bin', message: expect.stringContaining('is a date') }]);
  },
);

test.for([
  ['12-7', '7-12'],
  ['3-7-13', '3-7-12'],
  ['11-001', '1-011'],
])('adds bin %s beside bin %s', async ([id, storedId], { editor }) => {
  await editor.importFile('bins', buildIdCsv(storedId));

  expect(await editor.importFile('bins', buildIdCsv(id))).toMatchObject({ createdCount: 1 });
});

test('adds bin 32 when the file also lists bin 0032', async ({ editor }) => {
  await editor.importFile('bins', buildIdCsv('0032'));

  const result = await editor.importFile('bins', buildIdCsv('32', '0032'));

  expect(result).toMatchObject({ createdCount: 1, unchangedCount: 1 });
});

test('reads an ID with the zeros that its number format shows', async ({ editor }) => {
  const file = await buildXlsx({
    Bins: [
      ['Bin', 'Ward', 'GPS'],
      [{ value: 32, format: '0000' }, 18, '17.74 83.33'],
    ],
  });

  await editor.importFile('bins', file);

  expect(await editor.selectRows('bins')).toMatchObject([{ id: '0032' }]);
});

test('refuses a QR payload that has lost its zeros', async ({ editor }) => {
  await editor.importFile('bins', buildCsv('QR', '004512'));

  const { errors } = await editor.importFile('bins', buildCsv('QR', '4512'));

  expect(errors).toMatchObject([{ column: 'QR', message: expect.stringContaining('the saved payload 004512') }]);
});

test.for([
  ['Inactive', false],
  ['Full', true],
])('reads the status %s as active=%s', async ([status, active], { editor }) => {
  await editor.importFile('bins', buildCsv('Status', status));

  expect(await editor.selectRows('bins')).toMatchObject([{ active }]);
});
