// These built-ins exist in Node and Chromium, so no test fails on them, but Hermes lacks them.
const message = 'Hermes does not implement this built-in.';
const MISSING_INTL_CLASSES = ['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames'];
const ITERATOR_HELPER = '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';
const ITERATOR_METHOD = '/^(keys|values|entries|matchAll)$/';

export const hermesSelectors = [
  {
    selector:
      `MemberExpression[property.name=${ITERATOR_HELPER}]` +
      `[object.callee.property.name=${ITERATOR_METHOD}][object.callee.object.name!="Object"]`,
    message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'Property[key.name="notation"][value.value="compact"]',
    message: 'Hermes on iOS does not implement compact number notation.',
  },
];

export const hermesRules = {
  'no-restricted-globals': ['error', { name: 'crypto', message }, { name: 'Iterator', message }],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'formatToParts', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'globalThis', property: 'crypto', message },
    ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property, message })),
    { object: 'Date', property: 'now', message: 'Read the injected clock.' },
  ],
  'no-restricted-syntax': ['error', ...hermesSelectors],
};
