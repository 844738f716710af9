import { setColorScheme } from '../support/console';
import { saveScreenshot } from '../support/screenshots';
import { test } from '../support/test';
import { CONSOLE_STATES } from '../tests/console/states';

const NARROW_VIEWPORT = { width: 1024, height: 768 };

for (const [name, openState] of Object.entries(CONSOLE_STATES)) {
  test(`console: ${name}`, async ({ page, serverUrl }) => {
    await openState(page, serverUrl);

    for (const viewport of [page.viewportSize(), NARROW_VIEWPORT]) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark']) {
        await setColorScheme(page, colorScheme);
        await saveScreenshot(page, `console/${name}-${viewport.width}-${colorScheme}`);
      }
    }
  });
}
