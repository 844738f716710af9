import { getDueAt, getReopenDeadline } from '@civic/contract';
import { addHours } from 'date-fns/addHours';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies';
import { buildAddress } from '../../src/features/city/geocoding';
import { selectAreas, selectCategories } from '../../src/features/city/queries';
import { attachPhotos } from '../../src/features/photos/service';
import type { DemoUserLookup } from './accounts';
import { uploadDemoPhoto } from './photos';

const TEMPLATES = [
  {
    category: 'garbageDump',
    photoName: 'garbageDump',
    officer: 'k_raju',
    description: 'Garbage is dumped at the corner.',
  },
  {
    category: 'streetLightFault',
    photoName: 'streetLightOff',
    officer: 'm_khan',
    description: 'The street light is off.',
  },
  { category: 'waterLeak', photoName: 'waterLeak', officer: 'p_devi', description: 'పైపు నుండి నీరు కారుతోంది.' },
  { category: 'garbageNotCollected', photoName: 'binFull', officer: 'officer', description: 'The cart has not come.' },
  {
    category: 'drainBlockage',
    photoName: 'drainOverflow',
    officer: 'p_devi',
    description: 'The drain is overflowing.',
  },
];

/** Oldest first: from about 6 months to 11 days ago, more frequent towards the present. */
const AGES_HOURS = Array.from({ length: 75 }, (_age, index) => 11 * 24 + 19 * (74 - index) ** 1.25);

/** Inserts the part of a history of closed complaints whose ages lie in the given range. */
export async function insertClosedComplaints(
  dependencies: Dependencies,
  getUser: DemoUserLookup,
  { minAgeHours, maxAgeHours }: { minAgeHours: number; maxAgeHours: number },
): Promise<void> {
  const { database, clock } = dependencies;
  const [areas, categories] = await Promise.all([selectAreas(database), selectCategories(database)]);

  for (const [index, ageHours] of AGES_HOURS.entries()) {
    if (ageHours < minAgeHours || ageHours >= maxAgeHours) continue;
    const template = TEMPLATES[index % TEMPLATES.length];
    const area = areas[(index * 13) % areas.length];
    const category = categories.find(({ code }) => code === template?.category);
    if (!template || !area || !category) throw new Error(`Invalid demo history entry: index=${index}`);

    const { uid, name, mobile } = getUser(index % 2 === 0 ? 'ravi_teja' : 'sujatha');
    const assignedTo = getUser(template.officer).uid;
    const createdAt = addHours(clock.now(), -ageHours);
    // Every seventh complaint is resolved after its due time.
    const resolvedAt = addHours(createdAt, index % 7 === 3 ? 60 : 6 + (index % 16));
    const closedAt = getReopenDeadline(resolvedAt);
    const photoIds = [await uploadDemoPhoto(dependencies, uid, template.photoName)];
    const complaintUuid = randomUUID();

    await database
      .insertInto('complaints')
      .values({
        id: complaintUuid,
        complaintId: `GR-${createdAt.getUTCFullYear()}-00${4_000 + index}`,
        forwardState: 'delivered',
        uid,
        name,
        mobile,
        kind: category.kind,
        category: category.code,
        description: template.description,
        photoIds,
        lat: area.lat,
        lng: area.lng,
        ...buildAddress(area),
        status: 'Closed',
        assignedTo,
        resolutionCode: 'fixed',
        resolvedAt,
        dueAt: getDueAt(category, createdAt),
        createdAt,
        updatedAt: closedAt,
      })
      .execute();
    await attachPhotos(database, { photoIds, uploaderUid: uid, complaintUuid, fieldName: 'photoIds' });
    await database
      .insertInto('complaintEvents')
      .values([
        { complaintUuid, at: createdAt, byUid: uid, toStatus: 'Registered' },
        { complaintUuid, at: addHours(createdAt, 1), fromStatus: 'Registered', toStatus: 'Assigned', assignedTo },
        { complaintUuid, at: resolvedAt, byUid: assignedTo, fromStatus: 'Assigned', toStatus: 'InProgress' },
        {
          complaintUuid,
          at: resolvedAt,
          byUid: assignedTo,
          fromStatus: 'InProgress',
          toStatus: 'Resolved',
          resolutionCode: 'fixed',
        },
        { complaintUuid, at: closedAt, fromStatus: 'Resolved', toStatus: 'Closed' },
      ])
      .execute();
  }
}
