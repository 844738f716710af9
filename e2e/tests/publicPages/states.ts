import { submitDeletionPage } from '../../support/accounts';
import { createCitizen, DEMO_PASSWORD } from '../../support/api';

/** Each function brings a new page to one state, for the tests and the screenshots. */
export const PUBLIC_PAGE_STATES = {
  privacy: (page, serverUrl, language) => page.goto(`${serverUrl}/privacy?language=${language}`),
  deletion: openDeletionPage,
  'deletion-refused': async (page, serverUrl, language) => {
    await openDeletionPage(page, serverUrl, language);
    await submitDeletionPage(page, (await createCitizen(serverUrl)).email, 'incorrect');
    await page.getByRole('alert').waitFor();
  },
  'deletion-done': async (page, serverUrl, language) => {
    await openDeletionPage(page, serverUrl, language);
    await submitDeletionPage(page, (await createCitizen(serverUrl)).email, DEMO_PASSWORD);
    await page.locator('main:not(:has(form))').waitFor();
  },
};

function openDeletionPage(page, serverUrl, language) {
  return page.goto(`${serverUrl}/delete-account?language=${language}`);
}
