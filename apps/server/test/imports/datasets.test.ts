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
});

describe('places', () => {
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

  const buildCsv = (...rows) =>
    [
      'Department,Designation,Phone,E-mail,Active',
      ...rows.map((row) => `Public Health,Sanitary Inspector,${row}`),
    ].join('\n');

  async function selectContacts(editor) {
    const contacts = await editor.selectRows('contacts');
    return contacts.map(({ phone, email, active }) => `${phone},${email},${active ? 'Yes' : 'No'}`).sort();
  }

  test.for([
    ['102,,Yes', '101,zone1@example.org,Yes'],
    ['102,,Yes', '101,zone1@example.org,No'],
    ['102,zone1@example.org,Yes', '101,zone1@example.org,No'],
  ])('adds %s and leaves %s of the same designation alone', async ([row, storedRow], { editor }) => {
    await editor.importFile('contacts', buildCsv(storedRow));

    await editor.importFile('contacts', buildCsv(row));

    expect(await selectContacts(editor)).toEqual([storedRow, row]);
  });

  test.for([
    ['101,Zone1@example.org', '101,'],
    ['101,zone1@example.org', ',zone1@example.org'],
    ['101,', '101,zone1@example.org'],
    [',zone1@example.org', '101,zone1@example.org'],
  ])('merges %s into the stored %s', async ([row, storedRow], { editor }) => {
    await editor.importFile('contacts', buildCsv(storedRow));

    await editor.importFile('contacts', buildCsv(row));

    expect(await selectContacts(editor)).toEqual(['101,zone1@example.org,Yes']);
  });

  test.for(['102,zone1@example.org', '101,zone2@example.org'])(
    'refuses %s, which partly contradicts a contact that the file omits',
    async (row, { editor }) => {
      await editor.importFile('contacts', buildCsv('101,zone1@example.org'));

      const { errors } = await editor.importFile('contacts', buildCsv(row));

      expect(errors).toMatchObject([{ message: expect.stringContaining('contact with 101 and zone1@example.org') }]);
    },
  );

  test('replaces a contact that the file deactivates', async ({ editor }) => {
    const rows = ['101,zone1@example.org,No', '102,zone1@example.org,Yes'];
    await editor.importFile('contacts', buildCsv('101,zone1@example.org'));

    await editor.importFile('contacts', buildCsv(...rows));

    expect(await selectContacts(editor)).toEqual(rows);
  });

  test('adds two contacts that share a switchboard', async ({ editor }) => {
    const rows = ['101,zone1@example.org,Yes', '101,zone2@example.org,Yes'];

    await editor.importFile('contacts', buildCsv(...rows));

    expect(await selectContacts(editor)).toEqual(rows);
  });

  test.for([
    ['Contact', '9848022338'],
    ['Contact,Mobile', 'K. Rao,9848022338'],
  ])('finds the phone under the headings %s', async ([headings, cells], { editor }) => {
    await editor.importFile('contacts', `Dept,Post,${headings}\nHealth,Officer,${cells}`);

    expect(await editor.selectRows('contacts')).toMatchObject([{ phone: '9848022338' }]);
  });

  test('keeps the 0 that a number cell drops from a stored phone', async ({ editor }) => {
    await editor.importFile('contacts', buildCsv('08933 200101'));

    await editor.importFile('contacts', buildCsv('8933200101'));

    expect(await selectContacts(editor)).toEqual(['08933 200101,,Yes']);
  });

  test.for([
    ['0891 200 0101,9848022338', '0891 200 0101'],
    [',9848022338', '9848022338'],
  ])('reads the landline and mobile %s as the phone %s', async ([cells, phone], { editor }) => {
    await editor.importFile('contacts', `Dept,Post,Landline,Mobile,Email\nHealth,Officer,${cells},health@example.org`);

    expect(await editor.selectRows('contacts')).toMatchObject([{ phone }]);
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
});
