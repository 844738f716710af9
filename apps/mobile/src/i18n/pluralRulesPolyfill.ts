// i18next selects plural forms with Intl.PluralRules, which Hermes lacks. The polyfill's main entry has every language.
import type { Language } from '@civic/contract/phone';
import createPluralRules, { type Category, type Selector } from 'intl-pluralrules/factory';

/** Cardinal numbers only: no string has an ordinal or a range. */
const SELECTORS: Partial<Record<string, Selector>> = {
  en: selectOneOrOther,
  te: selectOneOrOther,
} satisfies Record<Language, Selector>;

function selectOneOrOther(count: number | string): Category {
  return Number(count) === 1 ? 'one' : 'other';
}

const PluralRules = createPluralRules(
  // @ts-expect-error The library takes the constructor, but declares this parameter as an instance.
  Intl.NumberFormat,
  (language) => SELECTORS[language],
  () => ['one', 'other'],
  () => () => 'other',
);

if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules });
