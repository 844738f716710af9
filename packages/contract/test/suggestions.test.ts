import { expect, test } from 'vitest';
import { suggestOfficers } from '../src';

const POTHOLE = { wardNo: 18, department: 'Engineering' };

function buildOfficer(uid, overrides = {}) {
  return {
    uid,
    department: 'Engineering',
    wardNos: [18],
    active: true,
    isInvited: false,
    openComplaintCount: 0,
    ...overrides,
  };
}

test('counts earlier suggestions in each workload', () => {
  const officers = [buildOfficer('busy', { openComplaintCount: 2 }), buildOfficer('idle')];

  expect(suggestOfficers(officers, Array(4).fill(POTHOLE))).toEqual(['idle', 'idle', 'busy', 'idle']);
});

test("prefers the ward's officer to one with less work", () => {
  const officers = [buildOfficer('otherWard', { wardNos: [7] }), buildOfficer('ward', { openComplaintCount: 90 })];

  expect(suggestOfficers(officers, [POTHOLE])).toEqual(['ward']);
});

test("suggests the department's officer from another ward if the ward has none", () => {
  expect(suggestOfficers([buildOfficer('otherWard', { wardNos: [7] })], [POTHOLE])).toEqual(['otherWard']);
});

test('suggests an invited officer if the department has no other', () => {
  expect(suggestOfficers([buildOfficer('invited', { isInvited: true })], [POTHOLE])).toEqual(['invited']);
});

test('matches the department in any letter case', () => {
  expect(suggestOfficers([buildOfficer('officer', { department: 'ENGINEERING' })], [POTHOLE])).toEqual(['officer']);
});

test('suggests nobody for a complaint whose department is unknown', () => {
  const officers = [buildOfficer('officer', { department: null })];

  expect(suggestOfficers(officers, [{ wardNo: 18, department: undefined }])).toEqual([undefined]);
});

test.each([{ department: 'Public Health' }, { department: null }, { active: false }])(
  'never suggests an officer with %j',
  (overrides) => {
    expect(suggestOfficers([buildOfficer('officer', overrides)], [POTHOLE])).toEqual([undefined]);
  },
);
