import { PRIVACY_NOTICE } from '@civic/contract';
import { expect } from 'vitest';
import { fetchRaw } from '../support/http';
import { test } from '../support/testServer';

test.for(['en', 'te'])('shows a guest every topic of the app’s notice in %s', async (language, { testServer }) => {
  const topicTexts = Object.values(PRIVACY_NOTICE[language]).flatMap(({ text }) => text ?? []);

  const html = await (await fetchRaw(testServer.guestConnection, `/privacy?language=${language}`)).text();

  const sectionTexts = [...html.matchAll(/<\/h2><p>(.*?)<\/p>/g)].map(([, text]) => text);
  expect(sectionTexts).toEqual(topicTexts);
});
