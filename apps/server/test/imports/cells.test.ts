import { expect, test } from 'vitest';
import { createPositionSchema, parsePositionCell } from '../../src/features/imports/cells/coordinates';
import { createMonthParser } from '../../src/features/imports/cells/months';
import { wardNoCellSchema } from '../../src/features/imports/cells/wardNo';

const parseMonth = createMonthParser([]);
const positionSchema = createPositionSchema([{ lat: 17.74, lng: 83.33 }]);

test.for([
  '17.7425,83.335',
  '(17.7425, 83.335)',
  '17.7425 83.335',
  '17,7425; 83,335',
  '17,7425,83,335',
  'N 17.7425 E 83.335',
  `17°44'33"N 83°20'06"E`,
  '17º 44′ 33″ N, 83º 20′ 6″ E',
  "17° 44.55' 83° 20.1'",
  'https://maps.google.com/?q=17.7425,83.335',
])('reads the position %s', (text) => {
  expect(parsePositionCell(text)).toEqual({
    lat: expect.closeTo(17.7425, 8),
    lng: expect.closeTo(83.335, 8),
  });
});

test.for(['17,7425', '17.74, 83.33, 12', `17°61'N 83°20'E`, 'Beach Road'])('finds no position in %s', (text) => {
  expect(parsePositionCell(text)).toBeUndefined();
});

test.for(['17,7425', '+17.7425', 'N 17.7425', '1.77425E+01', `17° 44' 33" N`])('reads the latitude %s', (lat) => {
  expect(positionSchema.parse({ lat, lng: '83.335' }).lat).toBeCloseTo(17.7425, 8);
});

test('reads a southern latitude as outside the city', () => {
  expect(positionSchema.safeParse({ lat: '17.74 S', lng: '83.33 E' }).error.issues).toMatchObject([
    { message: 'outsideCity' },
  ]);
});

test.for(['18', '018', '18.0', 'Ward 18', 'WARD NO. 18', 'W-18', '18th Ward', 'వార్డు ౧౮'])(
  'reads the ward %s',
  (text) => {
    expect(wardNoCellSchema.parse(text)).toBe(18);
  },
);

test.for(['18A', '18, 19', '18,19', '18-19', '0', '-18', 'Zone 3'])('refuses the ward %s', (text) => {
  expect(wardNoCellSchema.safeParse(text).success).toBe(false);
});

test.for([
  '2026-03',
  '2026/03/01',
  '2026-03-01 00:00:00',
  '3/2026',
  'Mar-26',
  'MARCH, 2026',
  'మార్చి 2026',
  '1 Mar 2026',
  '01-Mar-26',
  'March 1, 2026',
  '31.03.2026',
  '3/31/26',
  '03/03/2026',
  '46082',
])('reads the month %s', (text) => {
  expect(parseMonth(text)).toBe('2026-03');
});

test('reads each Telugu month name', () => {
  const names = 'జనవరి ఫిబ్రవరి మార్చి ఏప్రిల్ మే జూన్ జులై ఆగస్టు సెప్టెంబర్ అక్టోబర్ నవంబర్ డిసెంబర్'.split(' ');

  const months = names.map((name) => parseMonth(`${name} 2026`));

  expect(months).toEqual(names.map((_name, index) => `2026-${String(index + 1).padStart(2, '0')}`));
});

test.for(['March', 'Ma 2026', '26-Mar', '2025-26', '13/2026', 'Q1 2026'])('refuses the month %s', (text) => {
  expect(parseMonth(text)).toEqual({ message: 'invalidMonth' });
});

test('does not guess the order of day and month', () => {
  expect(parseMonth('01/03/2026').message).toContain('day or the month first');
});

test.for([
  ['01/03/2026', '01/04/2026'],
  ['3/1/2026', '4/1/2026'],
  ['05-03-2026', '30-04-2026'],
])('reads %s as March in a column that also has %s', (columnTexts) => {
  expect(createMonthParser(columnTexts)(columnTexts[0])).toBe('2026-03');
});
