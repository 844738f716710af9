import { listContacts } from '@civic/contract';
import { expect } from 'vitest';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

test("lists the contacts in the city's order", async ({ testServer }) => {
  const office = { department: 'Administration', phone: '0891 000 0001', email: 'office@example.org' };
  const rows = [
    { ...office, designation: 'Additional Commissioner', sortOrder: 2 },
    { ...office, designation: 'Commissioner', sortOrder: 1 },
  ];
  await testServer.database.insertInto('contacts').values(rows).execute();

  const { items } = await listContacts((await createCitizen(testServer)).connection);

  expect(items).toMatchObject([{ ...office, designation: 'Commissioner' }, { designation: 'Additional Commissioner' }]);
});
