import { sql } from 'kysely';
import type { GrievanceSystem } from '../../src/integrations/grievanceSystem';
import type { FakeContext } from './fakeContext';
import { createOutageError } from './outages';

const COMPLAINT_NUMBER_OFFSET = 4_511;

/** Derives each ID from the complaint's sequence number, so IDs are idempotent and unique across restarts. */
export function createFakeGrievanceSystem({ database, outages }: FakeContext): GrievanceSystem {
  return {
    async registerGrievance({ id, createdAt }) {
      if (outages.grievance) throw createOutageError('grievance', outages);
      const { complaintNumber } = await database
        .selectFrom('complaints')
        .select(sql<string>`sequence_no + ${COMPLAINT_NUMBER_OFFSET}`.as('complaintNumber'))
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      return { complaintId: `GR-${createdAt.getUTCFullYear()}-${complaintNumber.padStart(6, '0')}` };
    },
  };
}
