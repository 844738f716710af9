import { listAreas } from '@civic/contract';
import { readFile } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { selectLighting, selectRevenue } from '../../src/features/dashboard/enteredFigures';
import { DATA_DIRECTORY } from '../../src/paths';
import { buildXlsx } from '../support/importFiles';
import { test } from '../support/imports';
import { createOfficial } from '../support/users';

describe('bins', () => {
  const buildCsv = (heading, value) => `Bin No,Ward,Lat,Lng,${heading}\n18-032,Ward 18,17.74,83.33,${value}`;

  test('gives a new bin its QR payload', async ({ editor }) => {
    await editor.importFile('bins', buildCsv('QR', ''));

    expect(await editor.selectRows('bins')).toMatchObject([{ id: '18-032', wardNo: 18, qrPayload: 'CITYBIN:18032' }]);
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
});

describe('places', () => {
  const buildCsv = (...lats) => ['Name,Lat,Lng', ...lats.map((lat) => `Public toilet,${lat},83.31`)].join('\n');

  test('moves a place by a short distance and keeps its details', async ({ editor }) => {
    await editor.importFile('toilet', 'Name,Lat,Lng,Address\nPublic toilet,17.72,83.31,Main Road');

    await editor.importFile('toilet', buildCsv(17.721));

    expect(await editor.selectRows('pois')).toMatchObject([{ lat: 17.721, details: 'Main Road' }]);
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
});

describe('contacts', () => {
  test.for([
    [9848022338, '9848022338'],
    [919848022338, '+919848022338'],
    [8912746300, '08912746300'],
    [112, '112'],
  ])('reads the number cell %d as the phone %s', async ([cell, phone], { editor }) => {
    await editor.importFile(
      'contacts',
      await buildXlsx({
        List: [
          ['Dept.', 'Post', 'Phone Number'],
          ['Health', 'Officer', cell],
        ],
      }),
    );

    expect(await editor.selectRows('contacts')).toMatchObject([{ phone }]);
  });

  test("changes a post's phone and keeps its email", async ({ editor }) => {
    await editor.importFile('contacts', 'Department,Designation,Phone,E-mail\nHealth,Officer,100,Health@example.org');

    await editor.importFile('contacts', 'Department,Designation,Phone\nHealth,Officer,104');

    expect(await editor.selectRows('contacts')).toMatchObject([{ phone: '104', email: 'health@example.org' }]);
  });
});

describe('areas', () => {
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
});

describe('metrics', () => {
  test.for([
    ['Amount', '₹4,12,50,000'],
    ['Amount', 'Rs. 41,250,000.00/-'],
    ['Amount', '41.250.000,00'],
    ['Amount', '41\u00a0250\u00a0000,0'],
    ['Amount', '4.125E+07'],
    ['Amount', '౪౧౨౫౦౦౦౦'],
    ['Amount', '4.125 Cr'],
    ['Amount (₹ crore)', '4.125'],
    ['Revenue in lakhs', '412,5'],
  ])('reads the %s %s', async ([heading, cell], { editor, testServer }) => {
    await editor.importFile('metrics', `Month;${heading}\nDec 2026;${cell}`);

    expect(await selectRevenue(testServer.database)).toEqual([{ month: '2026-12', amount: 41_250_000 }]);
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
});
