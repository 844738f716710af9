import { expect, test } from 'vitest';
import { formatWardRanges, parseWardRanges } from '../src';

test.each([
  '14-16, 26',
  '14–16,26',
  ' 26; 14 - 16, ',
  '14 15 16 26 15',
  'Wards 14 to 16 and 26',
  '14-16 & ward 26',
  '౧౪-౧౬, ౨౬',
  '014-016, 26',
])('reads "%s" as wards 14 to 16 and 26', (text) => {
  expect(parseWardRanges(text)).toEqual([14, 15, 16, 26]);
});

test('reads blank text as no wards', () => {
  expect(parseWardRanges(' ')).toEqual([]);
});

test.each(['22-14', '14-', '-3', '1-2-3', '14.5', 'north', '1-1000'])('refuses "%s"', (text) => {
  expect(parseWardRanges(text)).toBeNull();
});

test('formats consecutive wards as a range', () => {
  expect(formatWardRanges([26, 3, 14, 15, 16])).toBe('3, 14–16, 26');
});
