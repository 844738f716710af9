import * as z from 'zod';
import type { Job } from '../../jobs/job';
import { EMAIL_CHANGE_JOB_NAME, sendEmailChangeNotice } from './emailChangeNotice';
import { INVITATION_JOB_NAME, sendInvitation } from './invitations';

const payloadSchema = z.object({ id: z.string() });

export const officialJobs: Job[] = [
  {
    name: INVITATION_JOB_NAME,
    run: (dependencies, payload, signal) => sendInvitation(dependencies, payloadSchema.parse(payload).id, signal),
  },
  {
    name: EMAIL_CHANGE_JOB_NAME,
    run: (dependencies, payload, signal) =>
      sendEmailChangeNotice(dependencies, payloadSchema.parse(payload).id, signal),
  },
];
