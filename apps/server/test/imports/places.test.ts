import { expect } from 'vitest';
import { test } from '../support/imports';

const buildCsv = (...lats) => ['Name,Lat,Lng', ...lats.map((lat) => `Public toilet,${lat},83.31`)].join('\n');

test('moves a place by 11 m and keeps its details', async ({ editor }) => {
  await editor.importFile('toilet', 'Name,Lat,Lng,Address\nPublic toilet,17.72,83.31,Main Road');

  await editor.importFile('toilet', buildCsv(17.7201));

  expect(await editor.selectRows('pois')).toMatchObject([{ lat: 17.7201, details: 'Main Road' }]);
});

test('recognizes several places of one name by their rounded coordinates', async ({ editor }) => {
  await editor.importFile('toilet', buildCsv(17.72004, 17.72104));

  const result = await editor.importFile('toilet', buildCsv(17.72, 17.721));

  expect(result).toMatchObject({ createdCount: 0, updatedCount: 2 });
});

test('refuses a place 220 m from one of its name that the file omits', async ({ editor }) => {
  await editor.importFile('toilet', buildCsv(17.724));

  const { errors } = await editor.importFile('toilet', buildCsv(17.726));

  expect(errors).toMatchObject([{ message: expect.stringContaining('a change to the saved place at 17.724') }]);
});

test('adds a place near a deactivated one of its name', async ({ editor }) => {
  await editor.importFile('toilet', 'Name,Lat,Lng,Active\nPublic toilet,17.72,83.31,No');

  expect(await editor.importFile('toilet', buildCsv(17.721))).toMatchObject({ createdCount: 1, updatedCount: 0 });
});

test('adds a distant place of the same name', async ({ editor }) => {
  await editor.importFile('toilet', buildCsv(17.72));

  expect(await editor.importFile('toilet', buildCsv(17.75))).toMatchObject({ createdCount: 1, updatedCount: 0 });
});

test('adds a neighbour of the same name when the file lists both', async ({ editor }) => {
  await editor.importFile('toilet', buildCsv(17.72));

  expect(await editor.importFile('toilet', buildCsv(17.721, 17.72))).toMatchObject({
    createdCount: 1,
    unchangedCount: 1,
  });
});

test('leaves places of another kind alone', async ({ editor }) => {
  await editor.importFile('toilet', buildCsv(17.72));

  expect(await editor.importFile('callbox', buildCsv(17.72))).toMatchObject({ createdCount: 1 });
});

test('updates the Wi-Fi dashboard', async ({ editor, testServer }) => {
  await editor.importFile('wifi', buildCsv(17.72));
  await testServer.runDueJobs();

  expect(await editor.selectRows('dashboardMetrics')).toMatchObject([{ key: 'wifi', series: [{ value: 1 }] }]);
});
