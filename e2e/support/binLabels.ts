import { signInToConsole } from './console';

/** Presses `buttonName` on the Bins page, and returns the tab that opens. */
export async function openLabelTab(page, buttonName) {
  const labelTab = page.context().waitForEvent('page');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return labelTab;
}

/** Opens the label page in `page` itself, as the administrator. `search` is its query string. */
export async function openLabelPage(page, serverUrl, search) {
  await signInToConsole(page, serverUrl, 'admin', 'unknown');
  await page.goto(`${serverUrl}/console/bin-labels?${search}`);
}
