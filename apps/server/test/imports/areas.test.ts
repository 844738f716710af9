import { listAreas } from '@civic/contract';
import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { DATA_DIRECTORY } from '../../src/paths';
import { test } from '../support/imports';

test('finds no change in the bundled table', async ({ editor }) => {
  const result = await editor.importFile('areas', await readFile(`${DATA_DIRECTORY}/areas.csv`));

  expect(result).toMatchObject({ errors: [], createdCount: 0, updatedCount: 0, unchangedCount: 98 });
});

test('keeps the id and the Telugu name of an area whose ward changes', async ({ editor }) => {
  const header = 'Area,Locality,Ward,GPS';
  await editor.importFile(
    'areas',
    `${header},Telugu name,Telugu locality,PIN\nSector 4,MVP Colony,18,17.74 83.33,సెక్టార్,ఎంవీపీ,530 017`,
  );

  await editor.importFile('areas', `${header}\nSector 4,MVP Colony,19,17.74 83.33`);

  const { items } = await listAreas(editor.connection);
  expect(items.filter(({ name }) => name === 'Sector 4')).toMatchObject([
    { id: 'sector-4', wardNo: 19, nameTelugu: 'సెక్టార్' },
  ]);
});

test.for([
  { origin: 'a saved area', spellings: ['mvp colony', 'MVP COLONY'], expected: 'MVP Colony' },
  { origin: 'an earlier row', spellings: ['New Nagar', 'new nagar'], expected: 'New Nagar' },
])('spells a locality as $origin does', async ({ spellings, expected }, { editor }) => {
  const rows = spellings.map(
    (locality, index) => `Sector ${index},${locality},18,17.74${index} 83.33,సెక్టార్,ఎంవీపీ,530017`,
  );

  await editor.importFile('areas', ['Area,Locality,Ward,GPS,Telugu name,Telugu locality,PIN', ...rows].join('\n'));

  const areas = (await editor.selectRows('areas')).filter(({ name }) => name.startsWith('Sector'));
  expect(areas.map(({ locality }) => locality)).toEqual([expected, expected]);
});

const buildCsv = (...rows) =>
  ['Area,Ward,GPS,Locality,Telugu name,Telugu locality,PIN', ...rows.map((row) => `${row},MVP,నగర్,ఎంవీపీ,530017`)].join(
    '\n',
  );

test('updates only the area in the row’s ward when two wards have its name', async ({ editor }) => {
  await editor.importFile('areas', buildCsv('Nehru Colony,17,17.745 83.33', 'Nehru Colony,18,17.74 83.33'));

  await editor.importFile('areas', buildCsv('Nehru Colony,17,17.746 83.33'));

  const areas = (await editor.selectRows('areas')).filter(({ name }) => name === 'Nehru Colony');
  expect(Object.fromEntries(areas.map(({ wardNo, lat }) => [wardNo, lat]))).toEqual({ 17: 17.746, 18: 17.74 });
});

test('adds a distant area of the same name in another ward', async ({ editor }) => {
  await editor.importFile('areas', buildCsv('Patel Colony,18,17.74 83.33'));

  const result = await editor.importFile('areas', buildCsv('Patel Colony,67,17.69 83.2'));

  expect(result).toMatchObject({ createdCount: 1, updatedCount: 0 });
});
