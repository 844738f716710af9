import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { setColorScheme } from '../../support/console';
import { resetSosState } from '../../support/sos';
import { test } from '../../support/test';
import { SOS_STATES } from './sosStates';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function findViolations(page) {
  return (await new AxeBuilder({ page }).withTags(WCAG_AA_TAGS).analyze()).violations;
}

// axe would measure contrast in the middle of a transition.
test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.afterEach(resetSosState);

for (const [name, openState] of Object.entries(SOS_STATES)) {
  test(`${name} has no WCAG AA violation in either colour scheme`, async ({ page, serverUrl }) => {
    await openState(page, serverUrl);
    expect(await findViolations(page)).toEqual([]);

    await setColorScheme(page, 'dark');
    expect(await findViolations(page)).toEqual([]);
  });
}
