import * as strings from '../src/i18n/strings';
import { containsTelugu } from '../src/ui/fonts';

const stringPairs = Object.entries(strings).flatMap(([name, { en, te }]) => listStringPairs(name, en, te));

function listStringPairs(key, english, telugu) {
  if (typeof english === 'string') return [{ key, english, telugu }];
  return Object.keys(english).flatMap((name) => listStringPairs(`${key}.${name}`, english[name], telugu[name]));
}

function formatPlaceholders(text) {
  return (text.match(/{{\w+}}/g) ?? []).sort().join();
}

test('each Telugu string has the placeholders of its English string', () => {
  expect(
    stringPairs.filter(({ english, telugu }) => formatPlaceholders(english) !== formatPlaceholders(telugu)),
  ).toEqual([]);
});

test('each string with English words has a translation in Telugu script', () => {
  const pairsWithWords = stringPairs.filter(({ english }) => /[a-z]{3}/.test(english.replace(/{{\w+}}/g, '')));

  expect(pairsWithWords.filter(({ telugu }) => !containsTelugu(telugu))).toEqual([]);
});
