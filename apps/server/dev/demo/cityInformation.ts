import { format } from 'date-fns/format';
import { subHours } from 'date-fns/subHours';
import { subMonths } from 'date-fns/subMonths';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies';
import { storeReadings } from '../../src/features/airQuality/queries';
import { saveMetric } from '../../src/features/dashboard/saveMetric';
import { selectActivePois } from '../../src/features/pois/queries';
import { simulateReadings } from '../fakes/fakeSensorFeed';
import type { DemoUserLookup } from './accounts';
import { createDemoContacts } from './contacts';
import { createDemoPois } from './pois';

const RUPEES_PER_LAKH = 100_000;
/** The last value is that of the previous month. */
const MONTHLY_REVENUE_LAKHS = [3120, 3480, 6140, 5570, 3390, 3610, 2680, 3020, 4590, 3370, 4300, 4820];

const READING_HISTORY_HOURS = 14 * 24;

const RATER_USERNAMES = ['citizen', 'ravi_teja', 'sujatha'];
/** Each toilet takes its ratings from the start of one of these. */
const RATING_PATTERNS = [
  [5, 4, 5, 5, 5, 4, 5],
  [4, 5, 4, 3, 5, 4, 5],
  [5, 4, 4, 5, 3, 5, 4],
  [4, 3, 5, 4, 5, 2, 4],
  [3, 2, 1, 3, 2, 4, 2],
];
const COMMENTS_BY_RATING: Record<number, string> = {
  1: 'There was no water in the taps.',
  2: 'The floor was wet and one light does not work.',
};

export async function createDemoCityInformation(dependencies: Dependencies, getUser: DemoUserLookup): Promise<void> {
  await createDemoPois(dependencies);
  await createDemoContacts(dependencies);
  await createReadingHistory(dependencies);
  await createToiletFeedback(dependencies, getUser);
  await saveEnteredMetrics(dependencies);
}

/** One reading an hour for the trend, and one every four hours for the days before it. */
async function createReadingHistory({ database, clock }: Dependencies): Promise<void> {
  const readings = Array.from({ length: READING_HISTORY_HOURS }, (_value, ageHours) => ageHours)
    .filter((ageHours) => ageHours < 24 || ageHours % 4 === 0)
    .flatMap((ageHours) => simulateReadings(subHours(clock.now(), ageHours)));
  await storeReadings(database, readings);
}

/** All of it is more than a day old, so every demo account can still rate every toilet. */
async function createToiletFeedback({ database, clock }: Dependencies, getUser: DemoUserLookup): Promise<void> {
  const raterUids = RATER_USERNAMES.map((username) => getUser(username).uid);
  const toilets = (await selectActivePois(database, 'toilet')).sort((first, second) => first.lat - second.lat);
  const rows = toilets.flatMap((toilet, toiletIndex) => {
    const pattern = RATING_PATTERNS[toiletIndex % RATING_PATTERNS.length] ?? [];
    return raterUids.flatMap((uid, raterIndex) =>
      pattern.slice(0, (toiletIndex * (raterIndex + 1)) % (pattern.length + 1)).map((rating, ratingIndex) => ({
        id: randomUUID(),
        toiletId: toilet.id,
        uid,
        rating,
        comment: COMMENTS_BY_RATING[rating] ?? null,
        at: subHours(clock.now(), 25 + toiletIndex + ratingIndex * 240),
      })),
    );
  });
  rows.sort((first, second) => first.at.getTime() - second.at.getTime());
  await database.insertInto('toiletFeedback').values(rows).execute();
}

async function saveEnteredMetrics(dependencies: Dependencies): Promise<void> {
  const revenueSeries = MONTHLY_REVENUE_LAKHS.map((lakhs, index) => ({
    label: format(subMonths(dependencies.clock.now(), MONTHLY_REVENUE_LAKHS.length - index), 'yyyy-MM'),
    value: lakhs * RUPEES_PER_LAKH,
  }));
  await saveMetric(dependencies, 'revenue', revenueSeries);
  await saveMetric(dependencies, 'streetLighting', [
    { label: 'working', value: 108_130 },
    { label: 'faulty', value: 4_270 },
  ]);
}
