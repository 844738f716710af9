import { importCityData } from '@civic/contract';
import { sql } from 'kysely';
import { test as serverTest } from './testServer';
import { createOfficial } from './users';

/** `editor` may edit city data. Each test starts with empty lists, except for the areas. */
export const test = serverTest.extend('editor', async ({ testServer }) => {
  const { database } = testServer;
  await sql`delete from pois; delete from contacts; delete from dashboard_metrics; delete from ward_polygons`.execute(
    database,
  );
  const official = await createOfficial(testServer, { name: 'D. Prasad', permissions: ['editCityData'] });
  return {
    ...official,
    importFile: (dataset, content, options = {}) =>
      importCityData(official.connection, dataset, { file: new Blob([content]), ...options }),
    selectRows: (tableName) => database.selectFrom(tableName).selectAll().execute(),
  };
});
