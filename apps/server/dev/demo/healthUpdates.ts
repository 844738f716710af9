import { getMaxQuarantineStart, type Symptom } from '@civic/contract';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies';
import { appendHealthUpdate } from '../../src/features/health/appendHealthUpdate';
import { createFakeClock } from '../fakes/fakeClock';
import type { DemoUserLookup } from './accounts';

interface Profile {
  name: string;
  mobile: string;
  areaId: string;
}

interface QuarantineScenario {
  username: string;
  /** Present for a citizen who is not among the demo accounts. */
  profile?: Profile;
  age: number;
  startedDaysAgo: number;
  entries: { hoursAgo: number; symptoms: Symptom[]; otherSymptom?: string }[];
}

/** Ordered by their latest entries, oldest first. */
// prettier-ignore
const SCENARIOS: QuarantineScenario[] = [
  { username: 'ravi_teja', age: 29, startedDaysAgo: 11, entries: [{ hoursAgo: 240.5, symptoms: ['fever', 'lossOfSmell'] }, { hoursAgo: 50.2, symptoms: [] }] },
  { username: 'citizen', age: 42, startedDaysAgo: 4, entries: [{ hoursAgo: 82.4, symptoms: ['fever'] }, { hoursAgo: 57.7, symptoms: ['fever', 'cough'], otherSymptom: 'Body pains at night' }, { hoursAgo: 27.1, symptoms: ['cough', 'lossOfSmell'] }] },
  { username: 'appala_naidu', profile: { name: 'B. Appala Naidu', mobile: '9000000101', areaId: 'pendurthi' }, age: 71, startedDaysAgo: 6, entries: [{ hoursAgo: 120.3, symptoms: ['cough'] }, { hoursAgo: 9.6, symptoms: ['cough', 'breathlessness'] }] },
  { username: 'sujatha', age: 55, startedDaysAgo: 2, entries: [{ hoursAgo: 6.2, symptoms: ['fever'], otherSymptom: 'తలనొప్పి, గొంతు నొప్పి' }] },
  { username: 'fatima_begum', profile: { name: 'Fatima Begum', mobile: '9000000102', areaId: 'seethammadhara' }, age: 64, startedDaysAgo: 5, entries: [{ hoursAgo: 100.8, symptoms: ['fever'] }, { hoursAgo: 52.3, symptoms: ['fever', 'cough'] }, { hoursAgo: 2.5, symptoms: ['fever', 'cough', 'breathlessness'], otherSymptom: 'Chest feels tight on the stairs' }] },
  { username: 'kiran_kumar', profile: { name: 'Kiran Kumar', mobile: '9000000103', areaId: 'madhurawada' }, age: 34, startedDaysAgo: 1, entries: [{ hoursAgo: 0.7, symptoms: ['lossOfSmell'] }] },
];

export async function createDemoHealthUpdates(dependencies: Dependencies, getUser: DemoUserLookup): Promise<void> {
  const now = dependencies.clock.now();
  for (const { username, profile, age, startedDaysAgo, entries } of SCENARIOS) {
    const { uid } = profile ? await insertCitizen(dependencies, username, profile) : getUser(username);
    const quarantineStart = getMaxQuarantineStart(subDays(now, startedDaysAgo));
    for (const { hoursAgo, ...content } of entries) {
      const clock = createFakeClock(subHours(now, hoursAgo));
      await appendHealthUpdate({ ...dependencies, clock }, uid, { ...content, id: randomUUID(), age, quarantineStart });
    }
  }
}

/** The new citizen has the password of the other demo accounts. */
function insertCitizen(
  { database, clock }: Dependencies,
  username: string,
  profile: Profile,
): Promise<{ uid: string }> {
  return database
    .insertInto('users')
    .values({
      ...profile,
      username,
      email: `${username}@example.org`,
      passwordHash: database.selectFrom('users').select('passwordHash').where('username', '=', 'citizen'),
      role: 'citizen',
      createdAt: clock.now(),
    })
    .returning('uid')
    .executeTakeFirstOrThrow();
}
