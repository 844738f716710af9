import { getCurrentUser } from '@civic/contract';
import { expect } from 'vitest';
import { sendConcurrently } from '../support/concurrency';
import { fetchRaw } from '../support/http';
import { test } from '../support/testServer';
import { createCitizen, createOfficial, PASSWORD, signInAs } from '../support/users';

async function submitForm(testServer, fields) {
  const body = new URLSearchParams({ password: PASSWORD, confirmation: 'on', ...fields });
  const response = await fetchRaw(testServer.guestConnection, '/delete-account', { method: 'POST', body });
  return { status: response.status, html: await response.text() };
}

test.for([
  ['', 'te-IN,te;q=0.9,en;q=0.8', 'మీ ఖాతాను తొలగించండి'],
  ['', 'hi', 'Delete your account'],
  ['?language=te', 'en', 'మీ ఖాతాను తొలగించండి'],
  ['?language=unknown', 'en', 'Delete your account'],
])(
  'for the query "%s" and Accept-Language %s the heading is "%s"',
  async ([query, acceptLanguage, heading], { testServer }) => {
    const headers = { 'Accept-Language': acceptLanguage };

    const response = await fetchRaw(testServer.guestConnection, `/delete-account${query}`, { headers });

    expect(await response.text()).toContain(`<h1>${heading}</h1>`);
  },
);

test('deletes the account', async ({ testServer }) => {
  const { email, connection } = await createCitizen(testServer);

  const { html } = await submitForm(testServer, { identifier: email });

  expect(html).toContain('Your account is deleted');
  await expect(getCurrentUser(connection)).rejects.toMatchObject({ code: 'invalidSession' });
});

test.for([
  [{ password: 'incorrect' }, 401, 'The username or password is not right.'],
  [{ confirmation: '' }, 400, 'tick the box'],
])('refuses %j', async ([fields, status, message], { testServer }) => {
  const { email, connection } = await createCitizen(testServer);

  const page = await submitForm(testServer, { identifier: email, ...fields });

  expect(page).toEqual({ status, html: expect.stringContaining(message) });
  await expect(getCurrentUser(connection)).resolves.toMatchObject({ email });
});

test("refuses an official's account", async ({ testServer }) => {
  const page = await submitForm(testServer, { identifier: (await createOfficial(testServer)).email });

  expect(page).toEqual({ status: 403, html: expect.stringContaining('Ask your administrator') });
});

test('shares the limit on failed sign-ins', async ({ testServer }) => {
  const { email } = await createCitizen(testServer);
  await sendConcurrently(10, () => signInAs(testServer, email, 'incorrect'));

  const page = await submitForm(testServer, { identifier: email });

  expect(page).toEqual({ status: 429, html: expect.stringContaining('Too many attempts') });
});

test('keeps the entered identifier as text', async ({ testServer }) => {
  const { html } = await submitForm(testServer, { identifier: '"><b>' });

  expect(html).toContain('value="&#34;&#62;&#60;b&#62;"');
});

test('serves each font that the page refers to', async ({ testServer: { guestConnection } }) => {
  const html = await (await fetchRaw(guestConnection, '/delete-account')).text();

  const responses = await Promise.all(
    html.match(/\/[\w/-]+\.woff2/g).map((path) => fetchRaw(guestConnection, path, { method: 'HEAD' })),
  );

  expect(responses.map(({ headers }) => headers.get('Content-Type'))).toEqual(Array(4).fill('font/woff2'));
});
