import { expect, test } from 'vitest';
import { getMaxQuarantineStart, getQuarantineDayNo } from '../src';

test.for([
  ['2027-01-05T23:59:59+05:30', '2027-01-05'],
  ['2027-01-06T00:00:00+05:30', '2027-01-06'],
])('at %s a quarantine starts on %s at the latest', ([now, expectedDate]) => {
  expect(getMaxQuarantineStart(new Date(now))).toBe(expectedDate);
});

test.for([
  ['2027-01-05T00:00:00+05:30', 1],
  ['2027-01-05T23:59:59+05:30', 1],
  ['2027-01-06T00:00:00+05:30', 2],
])('%s is day %i of a quarantine from 5 January', ([updatedAt, expectedDayNo]) => {
  expect(getQuarantineDayNo({ quarantineStart: '2027-01-05', updatedAt })).toBe(expectedDayNo);
});
