import { expect } from '@playwright/test';
import { createCitizen } from '../support/api';
import { createAppDriver } from '../support/app';
import {
  assignOpenComplaint,
  getPanel,
  openComplaint,
  resolveOpenComplaint,
  signInToConsole,
} from '../support/console';
import { test } from '../support/test';

// These tests run with the animations that most users get.
test.use({ reducedMotion: 'no-preference' });

test('a complaint goes from the phone to the console and back', async ({ page, context, previewUrl, serverUrl }) => {
  test.slow();
  const app = createAppDriver({ page, previewUrl, serverUrl });

  await test.step('a resident registers', async () => {
    await app.launch();
    await app.getButton('accounts.register').click();
    await app.getField('accounts.name').fill('Padma Reddy');
    await app.getField('accounts.mobile').fill('98480 22338');
    await page.getByRole('button', { name: 'Choose an area' }).click();
    await page.getByRole('radio', { name: 'Adarsh Nagar' }).click();
    await app.getField('accounts.email').fill('padma.reddy@example.org');
    await app.getField('accounts.username').fill('padma_reddy');
    await app.getField('accounts.password').fill('lighthouse7');
    await app.getField('accounts.repeatPassword').fill('lighthouse7');
    await app.getButton('accounts.createAccount').click();
  });

  const complaintId = await test.step('she reports an issue with a photo and GPS', async () => {
    await app.getButton('reporting.reportIssue').click();
    await page.getByRole('radio', { name: 'Mosquitoes' }).click();
    await app.getField('reporting.descriptionLabel').fill('Water is standing behind the bin.');
    await app.getButton('photos.camera').click();
    await app.getButton('camera.takePhoto').click();
    await app.getButton('photos.remove', { position: 1 }).waitFor();
    await app.getButton('reporting.submit').click();
    return page.getByText(/^GR-\d{4}-\d{6}$/).innerText();
  });

  const consolePage = await context.newPage();
  await test.step('a supervisor sees the photo and assigns it', async () => {
    await signInToConsole(consolePage, serverUrl, 'supervisor');
    await openComplaint(consolePage, complaintId);
    await expect(getPanel(consolePage).locator('img').first()).toHaveJSProperty('naturalWidth', 480);
    await assignOpenComplaint(consolePage, 'S. Naidu');
  });

  await test.step('the officer resolves it', async () => {
    await signInToConsole(consolePage, serverUrl, 'officer');
    await openComplaint(consolePage, complaintId);
    await resolveOpenComplaint(consolePage, 'Drained and sprayed.');
  });

  await test.step('the resident reads the remark and reopens it', async () => {
    await page.bringToFront();
    await app.getButton('submission.track').click();
    await expect(page.getByText('“Drained and sprayed.”')).toBeVisible();
    await app.getButton('reopening.action').click();
    await app.getByRole('radio', 'reopening.reasons.cameBack').click();
    await app.getButton('reopening.submit').click();
    await expect(page.getByRole('listitem').first()).toContainText('Assigned');
  });

  await consolePage.reload();
  await expect(getPanel(consolePage)).toContainText('The problem came back.');
});

test('dragging the schematic map moves it, and a tap places the pin', async ({ page, previewUrl, serverUrl }) => {
  const app = createAppDriver({ page, previewUrl, serverUrl });
  await app.launch({ user: await createCitizen(serverUrl), settings: { location: 'denied' } });
  await page.getByText('MVP Colony, Ward 18').waitFor();
  await app.getButton('reporting.reportIssue').click();
  await app.getButton('location.placePin').click();
  const map = app.getByRole('img', 'location.map');

  // 160 points are 1.6 km: from the centre of MVP Colony west to Isukathota.
  await map.dragTo(map, { sourcePosition: { x: 40, y: 200 }, targetPosition: { x: 215, y: 200 }, steps: 35 });
  await expect(app.getButton('location.confirmPin')).toBeDisabled();
  await map.click();

  await expect(page.getByText('Isukathota, Ward 16')).toBeVisible();
});
