import { fileURLToPath } from 'node:url';

/** Writes screenshots/<name>.png in the repository's root, after the page's fonts and images have loaded. */
export async function saveScreenshot(page, name) {
  // A lazy image outside the viewport would never load.
  await page.evaluate(() => [...document.images].forEach((image) => (image.loading = 'eager')));
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every((image) => image.complete),
  );
  const path = fileURLToPath(new URL(`../../screenshots/${name}.png`, import.meta.url));
  await page.screenshot({ path, animations: 'disabled' });
}
