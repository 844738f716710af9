const WORD = /[\p{L}\p{M}\p{N}]+|[\p{Sc}%]/gu;
const FINANCIAL_YEAR = /\b(?:fy ?(?:20)?|20)\d\d(?:[\p{Pd}/](?:20)?\d\d)?\b/gu;

/** The scales that the form's schema accepts after an amount. */
const SCALES = [
  { name: 'crores', pattern: /^(?:crs?|crores?|కోటి|కోట్ల.*)$/ },
  { name: 'lakhs', pattern: /^(?:lakhs?|lacs?|లక్ష|లక్షల.*)$/ },
];
/** The words that leave the meaning of a heading's numbers unchanged. */
const NEUTRAL_WORDS = new Set(
  [
    '₹ rs inr rupee rupees రూ రూపాయలు రూపాయలలో రూపాయల్లో',
    'value amount amounts amt revenue revenues collection collections collected receipts received income',
    'total monthly actual net gross gvmc municipal property tax taxes మొత్తం ఆదాయం వసూలు వసూళ్లు',
    'count no nos number quantity qty street lights streetlights',
    'in of for the',
  ].flatMap((line) => line.split(' ')),
);

const OTHER_SCALE = /^(?:(?:hundred|thousand|million|billion)s?|mn|mln|bn|వేలు|వేల.*లో|మిలియన్.*)$/;
const SCALE_PHRASES = [
  /['‘’]000|\b000['’]?s/i, // '000, 000s
  /(?:₹|\brs\b\.?|\binr\b) ?[klm]\b/i, // Rs. M
  /(?:₹|\b(?:rs\.?|inr|rupees|figures|amounts?)) ?in (?!₹|rs\b|inr|rupees)/i, // Figures in K
];

export interface HeadingUnit {
  scale: string | undefined;
  /** The first word that could change what the numbers mean, such as "mn", "000s" or a second scale. */
  unknownWord: string | undefined;
}

export function parseHeadingUnit(heading: string): HeadingUnit {
  const words = splitIntoWords(heading).filter((word) => !NEUTRAL_WORDS.has(word));
  const scale = words.map(getScale).find((name) => name !== undefined);
  return { scale, unknownWord: words.find((word) => !scale || getScale(word) !== scale) };
}

/** Titles and notes are free text, so unlike a heading they cannot be checked against NEUTRAL_WORDS. */
export function hasScale(text: string): boolean {
  return (
    SCALE_PHRASES.some((phrase) => phrase.test(text)) ||
    splitIntoWords(text).some((word) => getScale(word) ?? OTHER_SCALE.test(word))
  );
}

function splitIntoWords(text: string): string[] {
  return text.toLowerCase().replace(FINANCIAL_YEAR, '').match(WORD) ?? [];
}

function getScale(word: string): string | undefined {
  return SCALES.find(({ pattern }) => pattern.test(word))?.name;
}
