import { getDatasetExportUrl } from '@civic/contract';
import { expect } from 'vitest';
import { createPoi } from '../support/cityInformation';
import { fetchRaw } from '../support/http';
import { test } from '../support/imports';

async function downloadExport(editor, dataset) {
  return Buffer.from(await (await fetchRaw(editor.connection, getDatasetExportUrl(dataset))).arrayBuffer());
}

test("lists the dataset's records under the template's headings, with formulas escaped", async ({
  testServer,
  editor,
}) => {
  await createPoi(testServer, { kind: 'toilet', name: '=1+1', nameTelugu: 'మార్కెట్', active: false });
  await createPoi(testServer, { kind: 'wifi' });

  const lines = (await downloadExport(editor, 'toilet')).toString().split('\r\n');

  expect(lines).toEqual([
    '\ufeff"Name","Name in Telugu","Latitude","Longitude","Details","Details in Telugu","Active"',
    `"'=1+1","మార్కెట్",17.7435,83.3388,"All day","",No`,
    '',
  ]);
});

test.for([
  [
    'wifi',
    'pois',
    { kind: 'wifi', name: '@Beach, "east"', lat: 17.7142318, lng: 83.3237, detailsTelugu: 'రోప్\u200cవే\nపక్కన' },
  ],
  [
    'contacts',
    'contacts',
    {
      department: 'Zoo',
      departmentTelugu: 'జూ',
      designation: 'Curator',
      phone: '+91 98480 22338',
      email: '',
      active: false,
    },
  ],
])('restores %s from its export', async ([dataset, tableName, record], { testServer: { database }, editor }) => {
  await database.insertInto(tableName).values(record).execute();
  const file = await downloadExport(editor, dataset);
  await database.deleteFrom(tableName).execute();

  await editor.importFile(dataset, file);

  expect(await editor.selectRows(tableName)).toMatchObject([record]);
});
