import { MAX_REPORTED_ROW_COUNT } from '@civic/contract';
import { expect } from 'vitest';
import { lockCityData } from '../../src/features/cityData/lockCityData';
import { fetchRaw } from '../support/http';
import { buildGeoJson, buildXlsx } from '../support/importFiles';
import { test } from '../support/imports';
import { waitUntilBlocked } from '../support/locks';

const TOILETS = 'Name,Latitude,Longitude\nMarket,17.72,83.31\nBeach,17.7142,83.3237\n';

test('counts the changes of a dry run and writes none', async ({ editor }) => {
  await editor.importFile('toilet', TOILETS);
  const storedRows = await editor.selectRows('pois');

  const result = await editor.importFile('toilet', `${TOILETS.replace('17.72', '17.7201')}Zoo,17.76,83.34`, {
    dryRun: true,
  });

  expect(result).toMatchObject({ isImported: false, rowCount: 3, createdCount: 1, updatedCount: 1, unchangedCount: 1 });
  expect(await editor.selectRows('pois')).toEqual(storedRows);
});

test('refuses a misspelt dryRun parameter', async ({ editor }) => {
  const body = new FormData();
  body.append('file', new Blob([TOILETS]));

  const response = await fetchRaw(editor.connection, '/staff/imports/toilet?dryrun=true', { method: 'POST', body });

  expect(response.status).toBe(400);
});

test('writes nothing if one row is invalid', async ({ editor }) => {
  const result = await editor.importFile('toilet', `${TOILETS}Zoo,,83.34`);

  expect(result).toMatchObject({ isImported: false, invalidCount: 1 });
  expect(await editor.selectRows('pois')).toEqual([]);
});

test.for([
  ['toilet', TOILETS],
  ['bins', 'Bin,Ward,Lat,Lng\n18-1,18,17.74,83.33\n18-2,18,17.74,83.33'],
  ['contacts', 'Department,Designation,Phone\nHealth,Inspector,9000000001\nHealth,Inspector,9000000002'],
  ['metrics', 'Month,Amount\nJan 2026,10.50\nFeb 2026,20'],
])('saves concurrent imports of one %s file once', async ([dataset, content], { editor }) => {
  const results = await Promise.all([1, 2, 3].map(() => editor.importFile(dataset, content)));

  expect(results.map(({ createdCount, unchangedCount }) => [createdCount, unchangedCount]).sort()).toEqual([
    [0, 2],
    [0, 2],
    [2, 0],
  ]);
});

test('waits for a row that another instance is saving, and does not add it again', async ({ editor, testServer }) => {
  const { database } = testServer;
  const transaction = await database.startTransaction().execute();
  await lockCityData(transaction);
  await transaction.insertInto('pois').values({ kind: 'toilet', name: 'Market', lat: 17.72, lng: 83.31 }).execute();

  const request = editor.importFile('toilet', TOILETS);
  await waitUntilBlocked(testServer, 1);
  await transaction.commit().execute();

  expect(await request).toMatchObject({ createdCount: 1, unchangedCount: 1 });
});

test('audits an import, but not its repeat', async ({ editor }) => {
  await editor.importFile('toilet', TOILETS);
  await editor.importFile('toilet', TOILETS);

  expect(await editor.selectRows('auditEvents')).toMatchObject([
    {
      actorUid: editor.uid,
      action: 'importCityData',
      details: { dataset: 'toilet', createdCount: 2, updatedCount: 0 },
    },
  ]);
});

test('saves a row that the file repeats once', async ({ editor }) => {
  const result = await editor.importFile('toilet', `${TOILETS}Market,17.72,83.31`);

  expect(result).toMatchObject({ createdCount: 2, unchangedCount: 1 });
});

test('saves more rows than one statement can hold', async ({ editor }) => {
  const rows = Array.from({ length: 10_001 }, (_, index) => `Toilet ${index},17.72,83.31`);

  await editor.importFile('toilet', ['Name,Lat,Lng', ...rows].join('\n'));

  expect(await editor.selectRows('pois')).toHaveLength(10_001);
});

test('bounds the errors and counts every invalid row', async ({ editor }) => {
  const { errors, invalidCount } = await editor.importFile('toilet', TOILETS + 'Charminar,17.36,78.47\n'.repeat(1_200));

  expect(errors).toHaveLength(MAX_REPORTED_ROW_COUNT);
  expect(invalidCount).toBe(1_200);
});

test.for([
  ['toilet', 'latitude and longitude swapped', 'Name,Lat,Lng\nZoo,83.34,17.76', 'Lat'],
  ['toilet', 'outside the city', 'Name,Lat,Lng\nCharminar,17.36,78.47', 'Lat'],
  ['toilet', 'not a coordinate in degrees', 'Name,X,Y\nZoo,83.34,1963000', 'Y'],
  ['toilet', 'not a latitude and a longitude', 'Name,GPS\nZoo,17.76', 'GPS'],
  ['toilet', 'more values than there are headings', 'Name,Lat,Lng\nZoo,17,76,83,34', null],
  ['toilet', 'lost letters', 'Name,Lat,Lng\n????? ????,17.76,83.34', 'Name'],
  ['toilet', 'spreadsheet error', 'Name,Lat,Lng\n#REF!,17.76,83.34', 'Name'],
  ['toilet', 'neither Yes nor No', 'Name,Lat,Lng,Active\nZoo,17.76,83.34,maybe', 'Active'],
  ['toilet', 'not a single point', buildGeoJson([{ name: 'Zoo' }, 'LineString', []]), null],
  ['bins', 'same bin number as row 2', 'Bin,Ward,Lat,Lng\n18-1,18,17.74,83.33\nBin 18/1,18,17.75,83.33', 'Bin'],
  ['bins', 'same QR payload as bin 1', 'Bin,Ward,Lat,Lng,QR\n1,18,17.74,83.33,A\n2,18,17.74,83.33,A', 'Bin'],
  ['bins', 'an active official', 'Bin,Ward,Lat,Lng,Officer\n1,18,17.74,83.33,nobody', 'Officer'],
  [
    'bins',
    'converted the bin number',
    buildXlsx({
      Bins: [
        ['Bin', 'Ward', 'GPS'],
        [new Date('2026-12-01'), 1, '17.74 83.33'],
      ],
    }),
    'Bin',
  ],
  ['bins', 'lost digits', 'Bin,Ward,GPS,QR\n1,18,17.74 83.33,8.90123E+12', 'QR'],
  ['contacts', 'lost digits', 'Dept,Post,Phone\nHealth,Officer,9.19848E+11', 'Phone'],
  ['contacts', 'a phone number or an email', 'Dept,Post,Phone\nHealth,Officer,N/A', 'Phone'],
  [
    'areas',
    'PIN code has no value',
    'Area,Name (Telugu),Locality,Locality (Telugu),Ward,GPS\nA,అ,B,బ,18,17.74 83.33',
    null,
  ],
  [
    'areas',
    'a change to the saved area in Ward 18',
    'Area,Locality,Ward,GPS\nMVP Colony,MVP Colony,17,17.735 83.33',
    'Area',
  ],
  ['metrics', 'the file says “In thousands”', 'In thousands\nStatus,Count\nWorking,102', 'Count'],
  ['metrics', 'has not begun', 'Month,Amount\nFeb 2099,10', 'Month'],
  ['metrics', 'decimals or thousands', 'Month,Amount\nJan 2026,12.500', 'Amount'],
  ['metrics', 'its heading says “000”', "Status,Count ('000)\nWorking,102", "Count ('000)"],
  ['metrics', 'its heading says “lakhs”', 'Status,Count (lakhs)\nWorking,1', 'Count (lakhs)'],
  ['metrics', 'The other figures are calculated', 'key,label,value\nwifi,total,3', 'key'],
  ['metrics', 'Give both Working and Faulty', 'Status,Count\nWorking,10', 'Status'],
])('reports a row of %s with "%s"', async ([dataset, expectedText, content, column], { editor }) => {
  const { errors } = await editor.importFile(dataset, await content);

  expect(errors).toMatchObject([{ column, message: expect.stringContaining(expectedText) }]);
});
