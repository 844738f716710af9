import { IMPORT_FIELDS, MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@civic/contract';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import { fetchRaw } from '../support/http';
import { buildGeoJson, buildXlsx } from '../support/importFiles';
import { test } from '../support/imports';

const HEADER = ['Name', 'Latitude', 'Longitude'];
const ROW = ['ఆర్కే బీచ్', 17.7142, 83.3237];
const CSV = `${HEADER}\n${ROW}\n`;
const POINT = [83.3237, 17.7142];

/** Builds a workbook of ROW whose Details cell, D2, is `cellXml`. */
async function buildXlsxWithCell(cellXml) {
  const path = 'xl/worksheets/sheet1.xml';
  const entries = unzipSync(
    await buildXlsx({
      List: [
        [...HEADER, 'Details'],
        [...ROW, 0],
      ],
    }),
  );
  return zipSync({ ...entries, [path]: strToU8(strFromU8(entries[path]).replace(/<c r="D2".*?<\/c>/, cellXml)) });
}

test.for([
  ['a byte-order mark and Windows line ends', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['old Mac line ends', `${HEADER}\r${ROW}`],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['tabs and an empty first column', `\t${HEADER.join('\t')}\n\t${ROW.join('\t')}`],
  ['semicolons and decimal commas', 'Name;Latitude;Longitude\nఆర్కే బీచ్;17,7142;83,3237'],
  ['a sep= line', `sep=|\n${CSV.replaceAll(',', '|')}`],
  ['quotes and spaces', '"Name", "Latitude", "Longitude"\n" ఆర్కే బీచ్ ", "17.7142" , "83.3237"'],
  ['synonyms in another order', 'S.No,LONG.,Lat (°N),Name of the Location\n1,83.3237,17.7142,ఆర్కే బీచ్'],
  ['Telugu headings and digits', 'పేరు,అక్షాంశం,రేఖాంశం\nఆర్కే బీచ్,౧౭.౭౧౪౨,౮౩.౩౨౩౭'],
  ['titles and empty rows', `Hotspots, Zone 3\nName,GVMC export\n\n${HEADER}\n,,\n${ROW}\n,,\n`],
  ['a total and notes', `${CSV}Total,1,\nChecked by the zonal office\n\nSource: survey`],
  ['a row of units', `${HEADER}\n,(degrees),(degrees)\n${ROW}`],
  ['a row of column numbers', `${HEADER}\n(1),(2),(3)\n${ROW}`],
  ['a million formatted empty rows', CSV + ',,\r\n'.repeat(1_000_000)],
  ['a repeated header', `${CSV}${HEADER}`],
  ['a header repeated in capitals', `${CSV}${HEADER.join().toUpperCase()}`],
  ['group headings above the header', `,GPS,\n${CSV}`],
  ['an XLSX formula whose result is empty', buildXlsxWithCell('<c r="D2" t="str"><f>""</f><v></v></c>')],
  ['one column of coordinates', 'Name,Location\nఆర్కే బీచ్,"17.7142, 83.3237"'],
  ['degree signs', `${HEADER}\nఆర్కే బీచ్,17.7142° N,83.3237° E`],
  ['numbers protected as text', `${HEADER}\nఆర్కే బీచ్,'17.7142,="83.3237"`],
  ['XLSX numbers', buildXlsx({ List: [HEADER, ROW] })],
  ['XLSX numbers stored as text', buildXlsx({ List: [HEADER, ROW.map(String)] })],
  [
    'an XLSX cover sheet',
    buildXlsx({
      Cover: [
        ['Survey', 'Zone'],
        ['Wi-Fi', 'East'],
      ],
      List: [HEADER, ROW],
    }),
  ],
  ['a GeoJSON point with an altitude', buildGeoJson([{ NAME: ROW[0], latitude: 0 }, 'Point', [...POINT, 12]])],
  ['a GeoJSON MultiPoint of one point', buildGeoJson([{ name: ROW[0] }, 'MultiPoint', [POINT]])],
])('reads a file with %s', async ([, content], { editor }) => {
  const result = await editor.importFile('wifi', await content);

  expect(result).toMatchObject({ rowCount: 1, errors: [] });
  expect(await editor.selectRows('pois')).toMatchObject([{ kind: 'wifi', name: ROW[0], lat: ROW[1], lng: ROW[2] }]);
});

test.for([
  ['Windows-1252 text', Buffer.from(`${HEADER}\nCafé,17.7,83.3`, 'latin1'), 'Save As and the type “CSV UTF-8”'],
  ['Windows-1252 text without coordinates', Buffer.from('Name,Address\nCafé,Main Road', 'latin1'), 'coordinates'],
  ['UTF-16 text', Buffer.from(`${HEADER}\nPark,17.7,83.3`, 'utf16le'), 'not UTF-8'],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old Excel file'],
  ['an HTML table', '<html><table></table></html>', 'web page'],
  ['a truncated workbook', buildXlsx({ List: [HEADER] }).then((file) => file.subarray(0, 500)), 'damaged'],
  ['an empty file', '', 'no rows'],
  ['a header alone', `${HEADER}\n`, 'no rows'],
  ['an unclosed quote', `${CSV}\n"Park,17.7,83.3\nZoo,17.7,83.3`, 'Row 4 has a quotation mark'],
  [
    'a second table with an extra column',
    `Zone 1\n${CSV}\nZone 2\n${HEADER},Remarks\nZoo,17.76,83.34,New`,
    'Row 6 has headings',
  ],
  [
    'a second table in another order',
    `${HEADER},Details\n${ROW},Gate\nDetails,Lat,Lng,Name\nGate,17.76,83.34,Zoo`,
    'Row 3 has headings',
  ],
  ['a first table with an unknown heading', `Lat,Lng,Station\n17.76,83.34,Zoo\n${CSV}`, 'Row 3 has headings'],
  ['a header that was sorted into the list', `Market,17.72,83.31\n${CSV}`, 'Row 1 belongs to the list'],
  ['truncated JSON', '{"type": "FeatureCollection", "features": [', 'not valid JSON'],
  ['JSON without features', '[{"name": "Park"}]', 'no GeoJSON features'],
  ['300 columns', `${HEADER}${',x'.repeat(300)}\n${ROW}`, 'more than 256 columns'],
  ['50,001 rows', `${HEADER}\n${'a,1,1\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`, 'more than 50,000 rows'],
  [
    'a sheet of 60,000 rows',
    zipSync({ 'xl/worksheets/sheet1.xml': strToU8('<row><c><v>1</v></c></row>'.repeat(60_000)) }),
    'more than 50,000 rows',
  ],
])('refuses %s with one message', async ([, content, expectedText], { editor }) => {
  const request = editor.importFile('wifi', await content);

  await expect(request).rejects.toMatchObject({ code: 'invalidFile', message: expect.stringContaining(expectedText) });
});

test('refuses a file over 10 MB', async ({ editor }) => {
  const request = editor.importFile('wifi', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'));

  await expect(request).rejects.toMatchObject({ status: 413 });
});

test('refuses a small workbook that expands beyond 100 MB', async ({ editor }) => {
  const file = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(100_000_001) }, { level: 1 });

  await expect(editor.importFile('wifi', file)).rejects.toThrow('too large to open');
});

test.for([
  ['CSV', `sep=,\nHotspots\n\n${HEADER}\n"Two\nlines",17.7,83.3\n\nPark,north,83.3`],
  ['XLSX', buildXlsx({ List: [['Hotspots'], [], HEADER, ROW, [], ['Park', 'north', 83.3]] })],
])('numbers the rows of a %s file as a spreadsheet does', async ([, content], { editor }) => {
  const { errors } = await editor.importFile('wifi', await content);

  expect(errors).toEqual([{ rowNumber: 6, column: 'Latitude', message: expect.stringContaining('“north”') }]);
});

test('lists the rows that it leaves out', async ({ editor }) => {
  const { skippedRows } = await editor.importFile('wifi', `Zone 3\n${CSV}Grand total,1`);

  expect(skippedRows).toEqual([
    { rowNumber: 1, text: 'Zone 3' },
    { rowNumber: 4, text: 'Grand total 1' },
  ]);
});

test.for([
  ['<c r="D2" t="e"><f>#REF!</f><v>#REF!</v></c>', '#REF!'],
  ['<c t="e" r="D2"><v>#DIV/0!</v></c>', '#DIV/0!'],
  ['<c r="D2"><f>A2</f><v /></c>', '#UNCALCULATED!'],
  ['<c r="D2" t="str"><f>A2</f></c>', '#UNCALCULATED!'],
])('reports the XLSX cell %s', async ([cellXml, expectedText], { editor }) => {
  const { errors } = await editor.importFile('wifi', await buildXlsxWithCell(cellXml));

  expect(errors).toEqual([
    { rowNumber: 2, column: 'Details', message: expect.stringContaining(`“${expectedText}” is a spreadsheet error`) },
  ]);
});

test('reads an XLSX time of day as a time', async ({ editor }) => {
  const file = await buildXlsx({
    List: [
      [...HEADER, 'Details'],
      [...ROW, { value: 0.270833333333333, format: 'h:mm' }],
    ],
  });

  await editor.importFile('toilet', file);

  expect(await editor.selectRows('pois')).toMatchObject([{ details: '06:30' }]);
});

test('does not take the first contact of a file without a header for its header', async ({ editor }) => {
  const mapping = { department: 'Health', designation: 'Officer', email: 'a@example.org' };

  const request = editor.importFile('contacts', 'Health,Officer,a@example.org\nZoo,Curator,b@example.org', { mapping });

  await expect(request).rejects.toThrow('Row 1 belongs to the list');
});

test('imports a place whose name starts with Total', async ({ editor }) => {
  expect(await editor.importFile('wifi', `${CSV}Total Petrol Bunk,17.72,83.31`)).toMatchObject({ createdCount: 2 });
});

test('does not mistake an unfinished last row for a note', async ({ editor }) => {
  const { errors } = await editor.importFile('wifi', `${CSV}Zoo Park`);

  expect(errors.map(({ message }) => message)).toEqual(['Latitude has no value.', 'Longitude has no value.']);
});

test('asks which sheet to import when two fit', async ({ editor }) => {
  const result = await editor.importFile('wifi', await buildXlsx({ Hotspots: [HEADER, ROW], Toilets: [HEADER, ROW] }));

  expect(result).toMatchObject({ isImported: false, sheet: null, sheetNames: ['Hotspots', 'Toilets'] });
});

test('imports the chosen sheet', async ({ editor }) => {
  const file = await buildXlsx({ Hotspots: [HEADER, ROW], Toilets: [HEADER, ['Market', 17.72, 83.31]] });

  await editor.importFile('toilet', file, { sheet: 'Toilets' });

  expect(await editor.selectRows('pois')).toMatchObject([{ name: 'Market' }]);
});

test('reports missing coordinate columns once', async ({ editor }) => {
  const { errors } = await editor.importFile('wifi', 'Name,District\nPark,East\nZoo,North');

  expect(errors).toEqual([{ rowNumber: 1, column: null, message: expect.stringContaining('coordinates') }]);
});

test('asks which of two equal headings to import', async ({ editor }) => {
  const result = await editor.importFile('wifi', `${HEADER},Name\n${ROW},RK Beach`);

  expect(result).toMatchObject({ isChoiceRequired: true, mapping: { name: null } });
});

test('keeps the first row of a file without a header', async ({ editor }) => {
  const mapping = { name: 'Column 1', lat: 'Column 2', lng: 'Column 3' };

  expect(await editor.importFile('wifi', `${ROW}\nZoo,17.76,83.34`, { mapping })).toMatchObject({ createdCount: 2 });
});

test('previews each column with its first values', async ({ editor }) => {
  const { columns } = await editor.importFile('wifi', 'ps,y,x\nHarbour,17.7,83.3\nAirport,17.72,83.22');

  expect(columns[0]).toEqual({ name: 'ps', samples: ['Harbour', 'Airport'] });
});

test('maps the headings y and x to the coordinates', async ({ editor }) => {
  const { mapping } = await editor.importFile('wifi', 'ps,y,x\nHarbour,17.7,83.3\nAirport,17.72,83.22');

  expect(mapping).toEqual({
    name: null,
    lat: 'y',
    lng: 'x',
    details: null,
    nameTelugu: null,
    detailsTelugu: null,
    active: null,
  });
});

test.for([
  ['bins', '18-032,18,17.7412,83.3385,,,Yes'],
  ['toilet', 'Market,మార్కెట్,17.7412,83.3385,Open all day,రోజంతా,Yes'],
  ['contacts', 'Health,ఆరోగ్యం,Officer,అధికారి,0891 200 0101,health@example.org'],
  ['areas', 'Sector 4,సెక్టార్ 4,MVP Colony,ఎంవీపీ కాలనీ,18,17.7412,83.3385,530017'],
  ['metrics', 'Revenue,Dec 2026,41250000'],
])('imports every column of the filled %s template', async ([dataset, row], { editor }) => {
  const template = await fetchRaw(editor.connection, `/staff/imports/${dataset}/template`);

  const result = await editor.importFile(dataset, new Blob([await template.blob(), row]));

  expect(result).toMatchObject({ isImported: true, createdCount: 1 });
  expect(Object.values(result.mapping)).toEqual(IMPORT_FIELDS[dataset].map(({ label }) => label));
});
