import axe from 'axe-core';

/** Runs axe's default rules, or only `ruleIds`. Loading axe is costly, so a page loads it once. */
export async function findViolations(page, ruleIds) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const options = { resultTypes: ['violations'], ...(ruleIds && { runOnly: ruleIds }) };
  return page.evaluate(async (runOptions) => (await window.axe.run(runOptions)).violations, options);
}
