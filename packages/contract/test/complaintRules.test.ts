import { describe, expect, test } from 'vitest';
import { complaintStatusSchema, descriptionSchema, getReopenError, getTransitionError, isOverdue } from '../src';

function listAllowedTransitions(role) {
  const statuses = complaintStatusSchema.options;
  return statuses.flatMap((from) =>
    statuses.filter((to) => getTransitionError(from, to, [role]) === null).map((to) => `${from}>${to}`),
  );
}

describe('status flow', () => {
  test.each([
    ['owner', ['Resolved>Reopened']],
    ['assignee', ['Assigned>InProgress', 'InProgress>Resolved']],
    ['system', ['Registered>Assigned', 'Resolved>Closed', 'Reopened>Assigned']],
  ])('the %s may make only %j', (role, expected) => {
    expect(listAllowedTransitions(role)).toEqual(expected);
  });

  test.each(['Reopened', 'Closed'])('a supervisor may not set a resolved complaint to %s', (toStatus) => {
    expect(getTransitionError('Resolved', toStatus, ['supervisor'])).toBe('forbidden');
  });
});

test('reports a closed complaint as past its reopen window', () => {
  const complaint = { status: 'Closed', reopenCount: 0, resolvedAt: '2027-01-01T00:00:00Z' };

  expect(getReopenError(complaint, new Date('2027-01-09T00:00:00Z'))).toBe('reopenWindowExpired');
});

test.each([
  [{ status: 'Assigned', dueAt: '2027-01-07T23:59:59Z' }, true],
  [{ status: 'Assigned', dueAt: '2027-01-08T00:00:00Z' }, false],
  [{ status: 'Assigned', dueAt: null }, false],
  [{ status: 'Resolved', dueAt: '2027-01-01T00:00:00Z' }, false],
])('isOverdue(%j) at midnight on 8 January is %s', (complaint, expected) => {
  expect(isOverdue(complaint, new Date('2027-01-08T00:00:00Z'))).toBe(expected);
});

test.each([
  ['x', 9, false],
  ['x', 10, true],
  ['x', 1000, true],
  ['x', 1001, false],
  ['🚧', 1000, true],
])('a description of "%s" repeated %i times has validity %s', (character, length, expected) => {
  expect(descriptionSchema.safeParse(character.repeat(length)).success).toBe(expected);
});
