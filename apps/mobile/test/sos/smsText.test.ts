import { sosTypeSchema } from '@civic/contract';
import { formatSmsText } from '../../src/features/sos/formatSmsText';

const NOW = new Date('2027-01-05T04:11:00Z');
const ALERT = {
  id: '12e4a6f0-7f0b-4c0e-9d55-3f6d1a2b3c4d',
  type: 'dogBite',
  name: 'Lakshmi Rao',
  mobile: '9000000017',
  fix: { lat: 17.7412, lng: 83.3355, accuracyM: 7.6, takenAtMs: NOW.getTime() },
  receipt: null,
};

test('lists reference, type, coordinates, mobile and name', () => {
  expect(formatSmsText(ALERT, NOW)).toBe(
    'SOS 12e4a6f0\nDog bite\n17.74120, 83.33550 within 8 m\n9000000017\nLakshmi Rao',
  );
});

test('starts with the alert ID once there is one', () => {
  expect(formatSmsText({ ...ALERT, receipt: { alertId: 'SOS-88121' } }, NOW)).toMatch(/^SOS-88121\n/);
});

test('gives the age of an old fix', () => {
  expect(formatSmsText(ALERT, new Date('2027-01-05T04:31:00Z'))).toContain('(20 min old)');
});

test('says so if there is no position', () => {
  expect(formatSmsText({ ...ALERT, fix: null }, NOW)).toContain('\nNo location\n');
});

test.each(sosTypeSchema.options)('fits a %s alert into one 7-bit message', (type) => {
  expect(formatSmsText({ ...ALERT, type }, NOW)).toMatch(/^[\w\n .,'()-]{1,160}$/);
});
