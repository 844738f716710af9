import { expect } from '@playwright/test';
import { findViolations } from '../../support/accessibility';
import { setColorScheme } from '../../support/console';
import { test } from '../../support/test';
import { CONSOLE_STATES } from './states';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** The colour scheme changes the result of no other rule. */
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];
/** Each page also has a state without a dialog or a panel, in which these are checked. */
const BACKGROUND_SELECTORS = [
  // The page behind a modal dialog.
  'body:has([aria-modal="true"]) #root',
  // The other rows of the list beside a side panel.
  'tbody:has([aria-current="page"]) tr:not(:has([aria-current="page"]))',
];

/** Returns the violations that are serious, critical or against WCAG AA. */
async function findSeriousViolations(page, ruleIds) {
  return (await findViolations(page, { ruleIds, excludedSelectors: BACKGROUND_SELECTORS }))
    .filter(
      ({ impact, tags }) => ['serious', 'critical'].includes(impact) || tags.some((tag) => WCAG_AA_TAGS.includes(tag)),
    )
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

for (const [name, openState] of Object.entries(CONSOLE_STATES)) {
  test(`${name} has no serious accessibility violation in either colour scheme`, async ({ page, serverUrl }) => {
    await openState(page, serverUrl);
    expect(await findSeriousViolations(page), 'light').toEqual([]);

    await setColorScheme(page, 'dark');
    expect(await findSeriousViolations(page, COLOR_RULE_IDS), 'dark').toEqual([]);
  });
}

test('the colour rules report text with too little contrast', async ({ page }) => {
  await page.setContent('<p style="color: #ccc">Pale text</p>');

  expect(await findSeriousViolations(page, COLOR_RULE_IDS)).toMatchObject([{ id: 'color-contrast' }]);
});

test('a dialog is checked although the page behind it is not', async ({ page, serverUrl }) => {
  await CONSOLE_STATES['start-work'](page, serverUrl);
  await page.getByRole('dialog').evaluate((dialog) => dialog.append(document.createElement('button')));

  expect(await findSeriousViolations(page)).toMatchObject([{ id: 'button-name' }]);
});
