import { expect } from '@playwright/test';
import { COMPLAINT_URL_PATTERN, createIssue, getPanel, getQueueRows, signInToConsole } from '../../support/console';
import { overrideResponseFields } from '../../support/consoleFaults';
import { openNewIssue } from '../../support/consoleScenarios';
import { test } from '../../support/test';

test('explains a missing ID while the grievance system is down', async ({ page, serverUrl }) => {
  await page.request.put(`${serverUrl}/dev/outages`, { data: { grievance: true } });
  try {
    const complaint = await createIssue(serverUrl);

    await signInToConsole(page, serverUrl, 'supervisor', `complaints/${complaint.id}?view=all`);

    await expect(getQueueRows(page).first()).toContainText('No ID yet');
    await expect(getPanel(page)).toContainText('Waiting for the grievance system');
  } finally {
    await page.request.put(`${serverUrl}/dev/outages`, { data: { grievance: false } });
  }
});

test('gives the cause of a refusal by the grievance system', async ({ page, serverUrl }) => {
  const fields = { forwardState: 'refused', forwardRefusalStatus: 401 };
  await overrideResponseFields(page, COMPLAINT_URL_PATTERN, fields);

  await openNewIssue(page, serverUrl);

  await expect(getPanel(page).getByRole('alert')).toContainText("It did not accept the city's access key.");
});

test('sends a refused complaint again', async ({ page, serverUrl }) => {
  await overrideResponseFields(page, COMPLAINT_URL_PATTERN, { forwardState: 'refused', forwardRefusalStatus: 401 });
  const { complaintId } = await openNewIssue(page, serverUrl);
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Send again' }).click();

  await expect(page.getByText(`The grievance system accepted it as ${complaintId}.`)).toBeVisible();
  await expect(getPanel(page).getByRole('alert')).toBeHidden();
});

test('says so when a complaint is refused again', async ({ page, serverUrl }) => {
  await overrideResponseFields(page, /\/staff\/complaints\/[\da-f-]{36}/, {
    complaintId: null,
    forwardState: 'refused',
  });
  await signInToConsole(page, serverUrl, 'supervisor', `complaints/${(await createIssue(serverUrl)).id}`);

  await page.getByRole('button', { name: 'Send again' }).click();

  await expect(getPanel(page).getByRole('alert')).toContainText('It was refused again.');
  await page.unrouteAll({ behavior: 'wait' });
});
