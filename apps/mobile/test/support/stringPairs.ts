import * as strings from '../../src/i18n/strings';

function listStringPairs(key, english, telugu) {
  if (typeof english === 'string') return [{ key, english, telugu }];
  return Object.keys(english).flatMap((name) => listStringPairs(`${key}.${name}`, english[name], telugu[name]));
}

export const stringPairs = Object.entries(strings).flatMap(([name, { en, te }]) => listStringPairs(name, en, te));
