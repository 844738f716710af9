import * as z from 'zod';

/** Lower case, so that a UUID compares equal to PostgreSQL's output and maps to one file name. */
export const uuidSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: uuidSchema });

/** An instant in a response: an ISO 8601 string in UTC. The server may supply a Date. */
export const timestampSchema = z.coerce.date<Date | string>().transform((date) => date.toISOString());
