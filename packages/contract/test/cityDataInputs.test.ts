import { describe, expect, test } from 'vitest';
import {
  binInputSchema,
  categoryInputSchema,
  contactInputSchema,
  createAreaId,
  createCategoryCode,
  isFutureMonth,
  lightingInputSchema,
  positionTextSchema,
  revenueInputSchema,
} from '../src';

/** Returns the parsed value, or the code of the first error. */
function parseField(schema, input) {
  const result = schema.safeParse(input);
  return result.success ? result.data : result.error.issues[0].message;
}

test.for([
  ['482000000', 482_000_000],
  ['₹48,20,00,000', 482_000_000],
  ['482,000,000', 482_000_000],
  ['48 20 00 000', 482_000_000],
  ['₹ 48.2 Crore', 482_000_000],
  ['48.2cr', 482_000_000],
  ['1.1 lakhs', 110_000],
  ['Rs. 4,210.50/-', 4210.5],
  ['౪౨౧౦', 4210],
  ['0', 0],
  [4210.5, 4210.5],
  [' ', 'required'],
  ['48,2 crore', 'invalidAmount'],
  ['48.215 crore', 482_150_000],
  ['12.500', 'invalidAmount'],
  ['4210.505', 'invalidAmount'],
  ['-500', 'invalidAmount'],
  ['1e9', 'invalidAmount'],
  ['2,00,000 crore', 'invalidAmount'],
])('reads the amount %j as %j', ([input, expected]) => {
  expect(parseField(revenueInputSchema.shape.amount, input)).toBe(expected);
});

test('refuses a very long amount without parsing it', () => {
  expect(parseField(revenueInputSchema.shape.amount, `₹${' '.repeat(90_000)}x`)).toBe('tooLong');
});

test.for([
  ['1,08,130', 108_130],
  ['12.5', 'invalidCount'],
  ['12.000', 'invalidCount'],
  ['-1', 'invalidCount'],
])('reads the light count %j as %j', ([input, expected]) => {
  expect(parseField(lightingInputSchema.shape.working, input)).toBe(expected);
});

test.for([
  ['018', 18],
  ['Ward No. 18', 18],
  ['వార్డు ౧౮', 18],
  ['0', 'invalidWardNo'],
  ['18, 19', 'invalidWardNo'],
])('reads the ward %j as %j', ([input, expected]) => {
  expect(parseField(binInputSchema.shape.wardNo, input)).toBe(expected);
});

test.for([
  [' 18–032 ', '18-032'],
  ['Z2/౧౮', 'Z2/18'],
  ['Bin', 'invalidBinId'],
  ['..', 'invalidBinId'],
  ['18#032', 'invalidBinId'],
])('reads the bin number %j as %j', ([input, expected]) => {
  expect(parseField(binInputSchema.shape.id, input)).toBe(expected);
});

describe('typed coordinates', () => {
  test.for([
    '17.7425, 83.3375',
    '17.7425\t83.3375',
    '(17.7425,83.3375)',
    '17,7425; 83,3375',
    '17,7425, 83,3375',
    '17.7425° N, 83.3375° E',
    '83.3375E 17.7425N',
    `17°44'33.0"N 83°20'15.0"E`,
    'https://www.google.com/maps/@17.7425,83.3375,17z',
    'https://www.google.com/maps/place/Park/@17.7,83.3,15z/data=!3m1!8m2!3d17.7425!4d83.3375',
    'https://www.google.com/maps/place/Park/@17.7,83.3,15z/data=!2sMVP!8m2!3d17.73!4d83.32!3m4!8m2!3d17.7425!4d83.3375',
    'https://maps.google.com/?q=17.7425%2C83.3375',
    'https://www.openstreetmap.org/?mlat=17.7425&mlon=83.3375',
  ])('reads %j', (text) => {
    expect(parseField(positionTextSchema, text)).toEqual({
      lat: expect.closeTo(17.7425, 8),
      lng: expect.closeTo(83.3375, 8),
    });
  });

  test.for(['17.7425', '17,7425', '17.7, 83.3, 12', '95, 83.3', `17°75' 83°20'`, 'https://maps.app.goo.gl/a1'])(
    'rejects %j',
    (text) => {
      expect(parseField(positionTextSchema, text)).toBe('invalidCoordinates');
    },
  );
});

describe('a contact', () => {
  const CONTACT = { department: 'Revenue', designation: 'Help Desk', phone: '', email: '' };

  test.for([
    '112',
    '(0891) 256-1234',
    '+91 891 256 1234',
    '1800 4250 0009',
    '(1800 425 0009)',
    '98480 22338',
    '2561234',
    '+44 20 7946 0000',
  ])('keeps the phone number %j', (phone) => {
    expect(parseField(contactInputSchema, { ...CONTACT, phone })).toMatchObject({ phone });
  });

  test.for([
    '0891 2561234 ext 12',
    '2561234 / 2561235',
    '2561234 2561235',
    '0891-2561234-35',
    '2561234-35',
    '2561234 (204)',
    '2561234-204',
    '2561234-5',
    '+91 98480 2233',
  ])('rejects %j, which would misdial', (phone) => {
    expect(parseField(contactInputSchema, { ...CONTACT, phone })).toBe('invalidPhone');
  });

  test.for([
    ['+91-0891-2561234', '+91-891-2561234'],
    ['+91 (0891) 2561234', '+91 (891) 2561234'],
    ['+91 (0) 891 256 1234', '+91 891 256 1234'],
  ])('removes the 0 after the country code in %j', ([phone, expectedPhone]) => {
    expect(parseField(contactInputSchema, { ...CONTACT, phone })).toMatchObject({ phone: expectedPhone });
  });

  test('needs a phone number or an email address', () => {
    expect(parseField(contactInputSchema, CONTACT)).toBe('phoneOrEmailRequired');
  });
});

test.for([
  ['request', 24],
  ['issue', null],
])('rejects a category of kind %s with dueHours=%s', ([kind, dueHours]) => {
  const category = { kind, dueHours, name: 'Bench', nameTelugu: 'బెంచీ', department: 'Engineering' };

  expect(parseField(categoryInputSchema, category)).toBe('invalidDueHours');
});

test.for([
  ['M.V.P. Colony (East)', 'm-v-p-colony-east'],
  ['Kommadi', 'kommadi-2'],
  ['కొమ్మాది', 'area'],
])('gives the area %j the id %j', ([name, expectedId]) => {
  expect(createAreaId(name, new Set(['kommadi']))).toBe(expectedId);
});

test('writes a category code in camel case', () => {
  expect(createCategoryCode('Broken footpath', new Set())).toBe('brokenFootpath');
});

test.for([
  ['2026-12-31T18:29:00Z', true],
  ['2026-12-31T18:30:00Z', false],
])('at %s January 2027 is a future month in the city: %s', ([now, expected]) => {
  expect(isFutureMonth('2027-01', new Date(now))).toBe(expected);
});
