import { importCityData } from '@civic/contract';
import { test as serverTest } from './testServer';
import { createOfficial } from './users';

/** `editor` may edit city data. */
export const test = serverTest.extend('editor', async ({ testServer }) => {
  const { database } = testServer;
  const official = await createOfficial(testServer, { name: 'D. Prasad', permissions: ['editCityData'] });
  return {
    ...official,
    importFile: (dataset, content, options = {}) =>
      importCityData(official.connection, dataset, { file: new Blob([content]), ...options }),
    selectRows: (tableName) => database.selectFrom(tableName).selectAll().execute(),
  };
});
