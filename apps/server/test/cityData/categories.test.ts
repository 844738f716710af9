import {
  categoryResource,
  createCityRecord,
  createComplaint,
  getCityRecord,
  getComplaint,
  listCategories,
  updateCityRecord,
} from '@civic/contract';
import { addHours } from 'date-fns/addHours';
import { expect } from 'vitest';
import { buildComplaintRequest, createRegisteredComplaint } from '../support/complaints';
import { createCitizen } from '../support/users';
import { test } from './support';

function createCategory(editor, overrides) {
  const category = { kind: 'issue', nameTelugu: 'కొత్త సమస్య', department: 'Engineering', dueHours: 36, ...overrides };
  return createCityRecord(editor.connection, categoryResource, category);
}

async function editCategory(editor, code, changes) {
  const category = await getCityRecord(editor.connection, categoryResource, code);
  return updateCityRecord(editor.connection, categoryResource, category, { ...category, ...changes });
}

test('accepts a complaint in a new category, with its due time', async ({ testServer, editor }) => {
  await createCategory(editor, { name: 'Broken footpath' });
  const { connection } = await createCitizen(testServer);

  const complaint = await createComplaint(connection, buildComplaintRequest({ category: 'brokenFootpath' }));

  expect(complaint.dueAt).toBe(addHours(testServer.clock.now(), 36).toISOString());
});

test('lists a new category before "Something else"', async ({ editor }) => {
  await createCategory(editor, { name: 'Broken bench' });

  const issues = (await listCategories(editor.connection)).items.filter(({ kind }) => kind === 'issue');

  expect(issues.slice(-2)).toMatchObject([{ name: 'Broken bench' }, { name: 'Something else' }]);
});

test('keeps the due time of an existing complaint when the due hours change', async ({ testServer, editor }) => {
  const { citizen, complaint } = await createRegisteredComplaint(testServer);

  const category = await editCategory(editor, complaint.category, { dueHours: 2 });

  expect(category.dueHours).toBe(2);
  expect(await getComplaint(citizen.connection, complaint.id)).toMatchObject({ dueAt: complaint.dueAt });
});

test("refuses to change a category's kind", async ({ editor }) => {
  const request = editCategory(editor, 'pothole', { kind: 'sanitation' });

  await expect(request).rejects.toMatchObject({ fields: { kind: 'immutable' } });
});

test.for([
  [{ name: 'Broken bin', kind: 'bin' }, { kind: 'invalid' }],
  [{ name: 'water LEAK' }, { name: 'duplicateRecord' }],
])('refuses the new category %j', async ([overrides, fields], { editor }) => {
  await expect(createCategory(editor, overrides)).rejects.toMatchObject({ fields });
});
