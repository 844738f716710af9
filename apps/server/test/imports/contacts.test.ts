import { expect } from 'vitest';
import { buildXlsx } from '../support/importFiles';
import { test } from '../support/imports';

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
  ['Department,Designation,Phone,E-mail,Active', ...rows.map((row) => `Public Health,Sanitary Inspector,${row}`)].join(
    '\n',
  );

test("keeps a department's saved letter case", async ({ editor }) => {
  await editor.importFile('contacts', buildCsv('101,,'));

  await editor.importFile('contacts', buildCsv('101,,', '102,,').toUpperCase());

  expect(await editor.selectRows('contacts')).toMatchObject([
    { department: 'Public Health' },
    { department: 'Public Health' },
  ]);
});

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
