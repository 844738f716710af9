import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Runs axe's default rules, or only `ruleIds`. Loading axe is costly, so a page loads it once. */
export async function findViolations(page, { ruleIds, excludedSelectors = [] } = {}) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE_SOURCE);
  // Some colours have a transition even with reduced motion, and axe would measure an intermediate value.
  await expect.poll(() => countTransitions(page)).toBe(0);
  const options = { resultTypes: ['violations'], ...(ruleIds && { runOnly: ruleIds }) };
  return page.evaluate(
    async (parameters) => (await window.axe.run(...parameters)).violations,
    [{ exclude: excludedSelectors }, options],
  );
}

function countTransitions(page) {
  return page.evaluate(() => document.getAnimations().filter((animation) => animation instanceof CSSTransition).length);
}
