// UNIMPLEMENTED(records)
import * as z from 'zod';
export const healthUpdateContentSchema = z.object({ age: z.number() });
export async function createHealthUpdate(_connection: unknown, _body: unknown) {}
