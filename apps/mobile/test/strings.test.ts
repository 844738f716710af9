import { containsTelugu } from '../src/ui/fonts';
import { stringPairs } from './support/stringPairs';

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
