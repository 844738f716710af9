import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { buildEmailChangeMail } from './mails';

// Whoever reads an official's mail can reset their password and act in their name. The notice to the previous address
// keeps an administrator from doing that unseen.

export const EMAIL_CHANGE_JOB_NAME = 'sendEmailChangeNotice';

/** Queues the notice of the latest logged change of `uid`. The job reads the addresses from that audit event. */
export async function queueEmailChangeNotice({ database, clock }: Dependencies, uid: string): Promise<void> {
  const { id } = await database
    .selectFrom('auditEvents')
    .select((eb) => eb.fn.max('sequenceNo').as('id'))
    .where('action', '=', 'changeOfficialEmail')
    .where('subjectUids', '=', sql.val([uid]))
    .executeTakeFirstOrThrow();
  await enqueueJob(database, { name: EMAIL_CHANGE_JOB_NAME, id, runAt: clock.now() });
}

export async function sendEmailChangeNotice(
  { database, cityConfig, mailer }: Dependencies,
  auditSequenceNo: string,
  signal: AbortSignal,
): Promise<void> {
  const change = await database
    .selectFrom('auditEvents')
    .innerJoin('users as actor', 'actor.uid', 'actorUid')
    .select([
      'actor.name as actorName',
      sql<string>`details ->> 'before'`.as('previousEmail'),
      sql<string>`details ->> 'after'`.as('email'),
    ])
    .where('sequenceNo', '=', auditSequenceNo)
    .executeTakeFirstOrThrow();
  await mailer.sendMail(buildEmailChangeMail(cityConfig, change), signal);
}
