import { setColorScheme } from '../support/console';
import { saveScreenshot } from '../support/screenshots';
import { test } from '../support/test';
import { CONSOLE_STATES } from '../tests/console/states';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, openState] of Object.entries(CONSOLE_STATES)) {
  test(`console: ${name}`, async ({ page, serverUrl }) => {
    await openState(page, serverUrl);
    await saveScreenshot(page, `console/${name}-1440-light`);

    await page.setViewportSize({ width: 1024, height: 768 });
    await setColorScheme(page, 'dark');
    await saveScreenshot(page, `console/${name}-1024-dark`);
  });
}
