import { expect, test } from 'vitest';
import { formatCityDate, formatCityDateTime, getCityDayOffset } from '../src';

const now = new Date('2027-01-08T12:00:00+05:30');

test.each([
  ['2027-01-07T23:59:59+05:30', -1],
  ['2027-01-08T00:00:00+05:30', 0],
  ['2027-01-08T23:59:59+05:30', 0],
  ['2027-01-09T00:00:00+05:30', 1],
])('%s is %i days from noon on 8 January in the city', (instant, expected) => {
  expect(getCityDayOffset(instant, now)).toBe(expected);
});

test('formats an instant in Asia/Kolkata', () => {
  expect(formatCityDateTime('2027-01-05T08:40:00Z', now, 'en')).toBe('5 Jan, 2:10\u00a0pm');
});

test.each([
  ['2026-12-31T18:29:00Z', '31 Dec 2026'],
  ['2026-12-31T18:30:00Z', '1 Jan'],
])("shows the year of %s only if it is not the city's current year", (instant, expected) => {
  expect(formatCityDate(instant, now, 'en')).toBe(expected);
});

test('formats month names in Telugu', () => {
  expect(formatCityDate('2027-01-05T08:40:00Z', now, 'te')).toBe('5 జన');
});

test('formats a Telugu date of another year without a comma', () => {
  expect(formatCityDate('2026-12-22T08:40:00Z', now, 'te')).toBe('22 డిసెం 2026');
});
