import { createInstance } from 'i18next';
import { createRequire } from 'node:module';

// The phone app is a CommonJS package, whose re-exports an ES module cannot import by name.
const strings = createRequire(import.meta.url)('../../apps/mobile/src/i18n/strings/index.ts');

function createTranslator(language) {
  const translation = Object.fromEntries(Object.entries(strings).map(([name, section]) => [name, section[language]]));
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Drives the browser preview. Its locators take translation keys, so that one script serves both languages. */
export function createAppDriver({ page, previewUrl, serverUrl, language = 'en' }) {
  const t = createTranslator(language);
  return {
    page,
    serverUrl,
    t,
    getByRole: (role, key, values) => page.getByRole(role, { name: t(key, values), exact: true }),
    getButton: (key, values) => page.getByRole('button', { name: t(key, values), exact: true }),
    getField: (key) => page.getByRole('textbox', { name: t(key), exact: true }),
    getText: (key, values) => page.getByText(t(key, values), { exact: true }).filter({ visible: true }),

    /** Starts the app on a phone with empty storage. With `user`, that user is already signed in. */
    async launch({ user, path = '/', settings = {} } = {}) {
      const disk = {
        apiUrl: serverUrl,
        'storage/language': language,
        fakeSettings: JSON.stringify({ state: settings, version: 0 }),
      };
      if (user)
        Object.assign(disk, {
          'secure/session.token': user.connection.token,
          'storage/session.user': JSON.stringify(user),
        });
      // A static file of the preview's origin, which gives access to localStorage without starting the app.
      await page.goto(`${previewUrl}/metadata.json`);
      await page.evaluate((entries) => {
        localStorage.clear();
        Object.assign(localStorage, entries);
      }, disk);
      await page.goto(previewUrl + path);
    },

    /** Scrolls the visible screen's content to its top, and drags it down with the mouse. */
    async pullToRefresh() {
      const container = page.getByTestId('pull-to-refresh').filter({ visible: true }).last();
      await container.evaluate((element) => element.firstElementChild.scrollTo(0, 0));
      await container.hover({ position: { x: 40, y: 90 } });
      const { x, y } = await container.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + 40, y + 190, { steps: 5 });
      await page.mouse.up();
    },

    /** Changes a fake device setting through the preview's controls, which a narrow window hides. */
    async changeSetting(name, value) {
      await page.locator(`#preview-controls [name=${name}]`).selectOption(value, { force: true });
    },
  };
}
