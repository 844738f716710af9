import { expect, test } from 'vitest';
import { buildTaxSummary, getPaymentState, isBillStale, sumRupees } from '../src';

test('sums rupees without floating-point error', () => {
  expect(sumRupees([0.1, 0.2, 1.15])).toBe(1.45);
});

test.for([
  [100, '2027-03-31', '2027-03-31T23:59:59+05:30', 'due'],
  [100, '2027-03-31', '2027-04-01T00:00:00+05:30', 'overdue'],
  [100, null, '2027-04-01T00:00:00+05:30', 'due'],
  [0, '2027-03-31', '2027-04-01T00:00:00+05:30', 'paid'],
  [-50, '2027-03-31', '2027-04-01T00:00:00+05:30', 'paid'],
])('outstanding=%d with dueDate=%s at %s is %s', ([outstanding, dueDate, now, expectedState]) => {
  expect(getPaymentState({ outstanding, dueDate }, new Date(now))).toBe(expectedState);
});

test('a bill is stale only after 24 hours', () => {
  const bill = { fetchedAt: '2027-01-05T04:00:00Z' };

  expect(isBillStale(bill, new Date('2027-01-06T04:00:00Z'))).toBe(false);
  expect(isBillStale(bill, new Date('2027-01-06T04:00:01Z'))).toBe(true);
});

test("one account's credit does not reduce the total", () => {
  const accounts = [{ bill: { outstanding: -5000 } }, { bill: { outstanding: 4210 } }];

  expect(buildTaxSummary(accounts).totalOutstanding).toBe(4210);
});
