import { expect } from '@playwright/test';
import { getPanel } from '../../support/console';
import { openNewIssue } from '../../support/consoleScenarios';
import { openBoundariesPage, previewBoundaryFile, saveBoundaries } from '../../support/imports';
import { test } from '../../support/test';

const PROPERTY_LABEL = 'Property with the ward number';

test('saves uploaded boundaries and draws them', async ({ page, serverUrl }) => {
  await openBoundariesPage(page, serverUrl);
  await previewBoundaryFile(page, serverUrl);

  await page.getByRole('button', { name: /^Save \d+ wards$/ }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('group', { name: 'Map of the wards' })).toContainText(/Ward \d+/);
});

test('says why a property cannot be the ward number', async ({ page, serverUrl }) => {
  await openBoundariesPage(page, serverUrl);
  await previewBoundaryFile(page, serverUrl);

  await page.getByLabel(PROPERTY_LABEL).selectOption('name');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('which is not a ward number');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test("warns when the chosen property's numbers contradict the areas", async ({ page, serverUrl }) => {
  await openBoundariesPage(page, serverUrl);
  await previewBoundaryFile(page, serverUrl);

  await page.getByLabel(PROPERTY_LABEL).selectOption('zone');

  await expect(page.getByText(/Outside their own ward: \d\d+ of/)).toBeVisible();
});

test('says what an upload replaces', async ({ page, serverUrl }) => {
  const { wardCount } = await saveBoundaries(serverUrl);
  await openBoundariesPage(page, serverUrl);

  await previewBoundaryFile(page, serverUrl);

  await expect(page.getByText(`This replaces the ${wardCount} wards in use.`)).toBeVisible();
});

test("draws the wards on a supervisor's complaint map", async ({ page, serverUrl }) => {
  const { wardCount } = await saveBoundaries(serverUrl);

  await openNewIssue(page, serverUrl);

  await expect(getPanel(page).locator('.leaflet-wards-pane path')).toHaveCount(wardCount);
});

test('removes the boundaries after a confirmation', async ({ page, serverUrl }) => {
  await saveBoundaries(serverUrl);
  await openBoundariesPage(page, serverUrl);

  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Remove boundaries' }).click();

  await expect(page.getByText('No ward boundaries yet')).toBeVisible();
});
