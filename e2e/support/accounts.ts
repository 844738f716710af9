import { expect } from '@playwright/test';

export async function waitForResetCode(serverUrl, email) {
  async function findMessage() {
    const { items } = await (await fetch(`${serverUrl}/dev/mail`)).json();
    return items.find(({ to }) => to === email);
  }
  await expect.poll(findMessage).toBeDefined();
  return /^\d{8}$/m.exec((await findMessage()).text)[0];
}

/** Starts on the console's sign-in page. */
export async function requestConsoleResetCode(page, email) {
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function submitConsoleReset(page, code, newPassword) {
  await page.getByLabel('8-digit code').fill(code);
  await page.getByLabel('New password').fill(newPassword);
  await page.getByLabel('Repeat password').fill(newPassword);
  await page.getByRole('button', { name: 'Save password' }).click();
}

/** Fills in the public deletion page, in either language. */
export async function submitDeletionPage(page, identifier, password) {
  await page.locator('[name=identifier]').fill(identifier);
  await page.locator('[name=password]').fill(password);
  await page.getByRole('checkbox').check();
  await page.getByRole('button').click();
}
