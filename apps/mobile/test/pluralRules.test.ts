/** @isolated Replaces Intl.PluralRules. */
import { LANGUAGES } from '@civic/contract/phone';

const COUNTS = [0, 1, 1.5, 2, 11, 21, 1_000, 1_001];
const NodePluralRules = Intl.PluralRules;

function selectCategories(pluralRules) {
  return COUNTS.map((count) => pluralRules.select(count));
}

beforeAll(() => {
  delete Intl.PluralRules;
  jest.requireActual('../src/i18n/pluralRulesPolyfill');
});

test.each(LANGUAGES)('the polyfill selects the same plural forms as Node for "%s"', (language) => {
  expect(selectCategories(new Intl.PluralRules(language))).toEqual(selectCategories(new NodePluralRules(language)));
});
