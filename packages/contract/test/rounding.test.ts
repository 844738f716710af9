import { expect, test } from 'vitest';
import { abbreviateRupees, formatPercentage, roundDuration } from '../src';

test.each([
  [0, '0%'],
  [0.001, '<1%'],
  [0.976, '98%'],
  [0.9999, '>99%'],
  [1, '100%'],
])('formats the fraction %d as %s', (fraction, expected) => {
  expect(formatPercentage(fraction)).toBe(expected);
});

test.each([
  [0, 1, 'minutes'],
  [59.4, 59, 'minutes'],
  [59.5, 1, 'hours'],
  [47 * 60 + 29, 47, 'hours'],
  [47 * 60 + 30, 2, 'days'],
  [59 * 60 + 59, 2, 'days'],
  [62 * 60, 3, 'days'],
])('rounds %d minutes to %i %s', (minutes, count, unit) => {
  expect(roundDuration(minutes * 60_000)).toEqual({ count, unit });
});

test.each([
  [999, '999', 'rupee'],
  [42_100, '42.1', 'thousand'],
  [100_000, '1', 'lakh'],
  [517_540_000, '51.75', 'crore'],
])('abbreviates %i rupees as %s %s', (rupees, amount, unit) => {
  expect(abbreviateRupees(rupees)).toEqual({ amount, unit });
});
