import type { Response } from 'express';
import * as z from 'zod';

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Responds with the fields of `body` that `schema` declares, so that no other column can reach a client. */
export function sendJson<Input>(response: Response, schema: z.ZodType<unknown, Input>, body: NoInfer<Input>): void {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  response.json(compiledSchema.parse(body));
}
