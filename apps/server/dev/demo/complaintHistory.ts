import { type Category, getDueAt, getReopenDeadline } from '@civic/contract';
import { addHours } from 'date-fns/addHours';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies';
import { buildAddress } from '../../src/features/city/geocoding';
import { selectAreas, selectCategories } from '../../src/features/city/queries';
import type { AreaRow } from '../../src/features/city/tables';
import type { ComplaintTables } from '../../src/features/complaints/tables';
import { attachPhotos } from '../../src/features/photos/attachments';
import type { DemoUserLookup } from './accounts';
import { HISTORY_ENTRIES, type HistoryEntry, selectRandomItem } from './historyEntries';
import { uploadDemoPhoto } from './photos';

/** The history's numbers stay below those of the fake grievance system. */
const FIRST_COMPLAINT_NUMBER = 3_900;

type ResolvedComplaint = Insertable<ComplaintTables['complaints']> & { resolvedAt: Date };
type NewEvent = Insertable<ComplaintTables['complaintEvents']>;

interface ReferenceData {
  areas: AreaRow[];
  categories: Category[];
  getUser: DemoUserLookup;
  now: Date;
}

/** Inserts the history's complaints whose ages lie in the given range. None is open; the newest are still Resolved. */
export async function insertComplaintHistory(
  dependencies: Dependencies,
  getUser: DemoUserLookup,
  { minAgeHours, maxAgeHours }: { minAgeHours: number; maxAgeHours: number },
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const [areas, categories] = await Promise.all([selectAreas(database), selectCategories(database)]);

  const complaints: ResolvedComplaint[] = [];
  for (const entry of HISTORY_ENTRIES.filter(({ ageHours }) => ageHours >= minAgeHours && ageHours < maxAgeHours)) {
    const complaint = buildComplaint(entry, { areas, categories, getUser, now });
    if (complaint.resolvedAt > now) continue;
    if (entry.photoName) complaint.photoIds = [await uploadDemoPhoto(dependencies, complaint.uid, entry.photoName)];
    complaints.push(complaint);
  }
  if (complaints.length === 0) return;

  await database.insertInto('complaints').values(complaints).execute();
  await database.insertInto('complaintEvents').values(complaints.flatMap(buildEvents)).execute();
  for (const { id, uid, photoIds } of complaints.filter(({ photoIds }) => photoIds.length > 0)) {
    await attachPhotos(database, { photoIds, uploaderUid: uid, complaintUuid: id, fieldName: 'photoIds' });
  }
}

function buildComplaint(entry: HistoryEntry, { areas, categories, getUser, now }: ReferenceData): ResolvedComplaint {
  const { index, description, resolutionCode, rating } = entry;
  const category = categories.find(({ code }) => code === entry.category);
  if (!category?.dueHours) throw new Error(`Demo history needs a due time: category=${entry.category}`);
  const { uid, name, mobile } = getUser(index % 2 === 0 ? 'ravi_teja' : 'sujatha');
  const officer = getUser(entry.officer);
  const officerAreas = areas.filter(({ wardNo }) => officer.wardNos.includes(wardNo));
  const area = selectRandomItem(officerAreas, `area ${index}`);
  const createdAt = addHours(now, -entry.ageHours);
  const resolvedAt = addHours(createdAt, category.dueHours * entry.dueTimeShare);
  const closesAt = getReopenDeadline(resolvedAt);

  return {
    id: randomUUID(),
    complaintId: `GR-${createdAt.getUTCFullYear()}-00${FIRST_COMPLAINT_NUMBER + index}`,
    forwardState: 'delivered',
    uid,
    name,
    mobile,
    kind: category.kind,
    category: category.code,
    description,
    photoIds: [],
    lat: area.lat,
    lng: area.lng,
    ...buildAddress(area),
    assignedTo: officer.uid,
    reopenCount: Number(entry.isReopened),
    resolutionCode,
    resolvedAt,
    rating,
    dueAt: getDueAt(category, createdAt),
    createdAt,
    ...(closesAt <= now ? { status: 'Closed', updatedAt: closesAt } : { status: 'Resolved', updatedAt: resolvedAt }),
  };
}

/** Spaces the events up to the latest resolution evenly. */
function buildEvents(complaint: ResolvedComplaint): NewEvent[] {
  const { id: complaintUuid, uid, assignedTo, resolutionCode, createdAt, resolvedAt, updatedAt } = complaint;
  type Step = Omit<NewEvent, 'complaintUuid' | 'at'>;
  const workSteps: Step[] = [
    { toStatus: 'Assigned', assignedTo },
    { toStatus: 'InProgress', byUid: assignedTo },
    { toStatus: 'Resolved', byUid: assignedTo, resolutionCode },
  ];
  const steps: Step[] = [{ toStatus: 'Registered', byUid: uid }, ...workSteps];
  if (complaint.reopenCount)
    steps.push({ toStatus: 'Reopened', byUid: uid, remark: 'The problem came back.' }, ...workSteps);

  const stepMs = (resolvedAt.getTime() - createdAt.getTime()) / (steps.length - 1);
  const events: NewEvent[] = steps.map((step, index) => ({
    ...step,
    complaintUuid,
    at: new Date(createdAt.getTime() + Math.round(index * stepMs)),
    fromStatus: steps[index - 1]?.toStatus,
  }));
  if (complaint.status === 'Closed')
    events.push({ complaintUuid, at: updatedAt, fromStatus: 'Resolved', toStatus: 'Closed' });
  return events;
}
