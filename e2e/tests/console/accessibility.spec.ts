import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { setColorScheme } from '../../support/console';
import { test } from '../../support/test';
import { CONSOLE_STATES } from './states';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

test.describe.configure({ mode: 'parallel' });
// axe would measure contrast in the middle of a transition.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, openState] of Object.entries(CONSOLE_STATES)) {
  test(`${name} has no serious accessibility violation in either colour scheme`, async ({ page, serverUrl }) => {
    await openState(page, serverUrl);

    for (const colorScheme of ['light', 'dark']) {
      await setColorScheme(page, colorScheme);
      expect(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
