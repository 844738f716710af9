import {
  complaintContentSchema,
  complaintSummarySchema,
  healthUpdateContentSchema,
  statusUpdateContentSchema,
} from '@civic/contract/phone';
import * as z from 'zod';

export const DRAFT_FORMAT_VERSION = 1;

/** What a draft sends, without its idempotency key and photos. */
const draftPayloadSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('complaint'),
    content: complaintContentSchema,
    /** Not sent. While it is false, the area follows the pin when the draft is edited. */
    isAreaPicked: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('statusUpdate'),
    /** The complaint as the official saw it. */
    complaint: complaintSummarySchema.pick({
      id: true,
      complaintId: true,
      kind: true,
      category: true,
      reopenCount: true,
    }),
    content: statusUpdateContentSchema,
  }),
  z.object({ type: z.literal('healthUpdate'), content: healthUpdateContentSchema }),
]);

/** A stored format: every later version of the app must read every draft that this schema accepts. */
export const draftSchema = z.object({
  version: z.literal(DRAFT_FORMAT_VERSION),
  /** The idempotency key of the request. */
  id: z.string(),
  /** The sending order, which unlike `createdAt` does not depend on the phone's clock. */
  sequenceNo: z.number(),
  createdAt: z.string(),
  payload: draftPayloadSchema,
  photos: z.array(z.object({ id: z.string(), isUploaded: z.boolean() })),
  /**
   * `unattempted`: the server cannot have the request. `attempted`: it may have it.
   * `editedAfterAttempt`: it may have an earlier version.
   */
  attemptState: z.enum(['unattempted', 'attempted', 'editedAfterAttempt']),
  /** Why the draft is no longer sent automatically: an error code, and the code of its first invalid field. */
  refusal: z.object({ code: z.string(), fieldErrorCode: z.string().optional() }).nullable(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftPayload = Draft['payload'];
export type DraftOfType<Type extends DraftPayload['type']> = Draft & { payload: { type: Type } };

/** A draft waits while an earlier, unrefused draft with the same key is unsent. */
export function getOrderingKey({ id, payload }: Draft): string {
  switch (payload.type) {
    case 'complaint':
      return id;
    case 'statusUpdate':
      return payload.complaint.id;
    case 'healthUpdate':
      return payload.type;
  }
}

/** Returns the user storage key of the form values that edit the draft `id`. They are deleted with the draft. */
export function getEditStorageKey(id: string): string {
  return `form.draft.${id}`;
}
