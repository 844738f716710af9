import type { ResolutionCode } from '@civic/contract';
import { createHash } from 'node:crypto';

const ENTRY_COUNT = 520;
/** The demo officer's tasks come from the scenarios, so the history gives that account only a few old ones. */
const DEMO_OFFICER_MIN_AGE_HOURS = 12 * 24;

interface Template {
  category: string;
  officers: string[];
  description: string;
  /** Required for a sanitation category. */
  photoName?: string;
}

export interface HistoryEntry extends Omit<Template, 'officers'> {
  index: number;
  ageHours: number;
  officer: string;
  /** The time to the latest resolution, as a share of the category's due time. */
  dueTimeShare: number;
  resolutionCode: ResolutionCode;
  isReopened: boolean;
  rating: number | null;
}

// prettier-ignore
const TEMPLATES: Template[] = [
  { category: 'streetLightFault', officers: ['m_khan', 'p_devi'], description: 'The street light is off.' },
  { category: 'waterLeak', officers: ['m_khan', 'p_devi'], description: 'పైపు నుండి నీరు కారుతోంది.' },
  { category: 'drainBlockage', officers: ['m_khan', 'p_devi'], description: 'The drain is overflowing.' },
  { category: 'pothole', officers: ['m_khan'], description: 'The road surface has broken up.' },
  { category: 'garbageNotCollected', officers: ['k_raju'], description: 'The cart has not come.' },
  { category: 'fallenTree', officers: ['r_varma'], description: 'A large branch lies across the lane.' },
];

const DEMO_OFFICER_TEMPLATE: Template = {
  category: 'garbageDump',
  officers: ['officer'],
  description: 'Garbage is dumped at the corner.',
  photoName: 'garbageDump',
};

/** Oldest first: a year of complaints, about four a day towards the present. They are the same in every run. */
export const HISTORY_ENTRIES = Array.from({ length: ENTRY_COUNT }, (_entry, index) => getAgeHours(index))
  .sort((first, second) => second - first)
  .map(buildEntry);

/** Returns a number in [0, 1) that depends only on `seed`. */
function getRandomNumber(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}

export function selectRandomItem<Item>(items: readonly Item[], seed: string): Item {
  const item = items[Math.floor(getRandomNumber(seed) * items.length)];
  if (item === undefined) throw new Error(`items is empty: seed=${seed}`);
  return item;
}

function getAgeHours(index: number): number {
  const position = index + 6 * getRandomNumber(`age ${index}`);
  return 5 * position + 0.0225 * position ** 2;
}

function buildEntry(ageHours: number, index: number): HistoryEntry {
  const isDemoOfficerEntry = index % 32 === 0 && ageHours > DEMO_OFFICER_MIN_AGE_HOURS;
  const { officers, ...template } = isDemoOfficerEntry
    ? DEMO_OFFICER_TEMPLATE
    : selectRandomItem(TEMPLATES, `type ${index}`);
  const isReopened = getRandomNumber(`reopen ${index}`) < 0.08;
  const isFixed = getRandomNumber(`fixed ${index}`) < 0.9;
  const dueTimeShare = 0.12 + 1.1 * getRandomNumber(`duration ${index}`) ** 2 + (isReopened ? 0.6 : 0);
  const ratings = isFixed && dueTimeShare <= 1 ? [3, 4, 4, 5, 5, 5] : [1, 2, 3, 3, 4];
  return {
    ...template,
    index,
    ageHours,
    officer: selectRandomItem(officers, `officer ${index}`),
    dueTimeShare,
    resolutionCode: isFixed ? 'fixed' : selectRandomItem(['duplicate', 'notFound', 'outOfScope'], `code ${index}`),
    isReopened,
    rating: selectRandomItem([...ratings, null, null, null], `rating ${index}`),
  };
}
