import { contactResource, createCityRecord } from '@civic/contract';
import { expect } from '@playwright/test';
import { connectAsEditor } from '../../support/cityData';
import { signInToConsole } from '../../support/console';
import { test } from '../../support/test';

test.use({ viewport: { width: 1024, height: 768 } });

/** Runs in the page. Groups the characters of `element` by their vertical position. */
function getRenderedLines(element) {
  const linesByTop = new Map();
  const range = new Range();
  for (const node of element.childNodes) {
    for (const [index, character] of [...node.textContent].entries()) {
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      const { top } = range.getBoundingClientRect();
      linesByTop.set(top, (linesByTop.get(top) ?? '') + character);
    }
  }
  return [...linesByTop.values()];
}

async function getLinesInContactTable(page, serverUrl, contact) {
  const input = { department: 'Horticulture', phone: '', ...contact };
  await createCityRecord(await connectAsEditor(serverUrl), contactResource, input);
  await signInToConsole(page, serverUrl, 'admin', 'contacts?search=Horticulture');
  await page.getByText(contact.email).waitFor();
  await page.evaluate(() => document.fonts.ready);
  return page.getByText(contact.email).evaluate(getRenderedLines);
}

test('a table wraps a long email address between its parts', async ({ page, serverUrl }) => {
  const contact = { designation: 'Director', email: 'superintending.horticulturist@visakhapatnam.examplecity.test' };

  const lines = await getLinesInContactTable(page, serverUrl, contact);

  expect(lines).toEqual(['superintending', '.horticulturist', '@visakhapatnam', '.examplecity.test']);
});

test('a table does not wrap a part that is wider than its column', async ({ page, serverUrl }) => {
  const contact = { designation: 'Gardener', email: 'superintendinghorticulturistzone4@example.org' };

  const lines = await getLinesInContactTable(page, serverUrl, contact);

  expect(lines).toEqual(['superintendinghorticulturistzone4', '@example.org']);
});

test("a table keeps an email address's ending with its domain", async ({ page, serverUrl }) => {
  const contact = { designation: 'Inspector', email: 'parks.east@example.org' };

  const lines = await getLinesInContactTable(page, serverUrl, contact);

  expect(lines).toEqual(['parks.east', '@example.org']);
});
