import { saveScreenshot } from '../support/screenshots';
import { test } from '../support/test';
import { PUBLIC_PAGE_STATES } from '../tests/publicPages/states';

const VARIANTS = [
  { colorScheme: 'light', viewport: { width: 1280, height: 800 } },
  { colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
];

for (const [name, openState] of Object.entries(PUBLIC_PAGE_STATES)) {
  test(`public page: ${name}`, async ({ page, serverUrl }) => {
    for (const language of ['en', 'te']) {
      await openState(page, serverUrl, language);
      for (const { colorScheme, viewport } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport);
        const pageHeight = await page.evaluate(() =>
          document.fonts.ready.then(() => document.documentElement.scrollHeight),
        );
        await page.setViewportSize({ ...viewport, height: pageHeight });
        await saveScreenshot(page, `public/${name}-${language}-${colorScheme}-${viewport.width}`);
      }
    }
  });
}
