import * as z from 'zod';
import { createPageSchema } from '../http/pagination';
import { timestampSchema } from '../validation/primitives';
import { failureCauseSchema } from './failureCause';

export const MAX_LISTED_DELIVERY_COUNT = 100;

export const systemNameSchema = z.enum(['commandCentre', 'grievance', 'portal', 'tax', 'sensors', 'mail', 'push']);

/** The systems that this server delivers to through a queue. It only reads from the others. */
export const deliverySystemSchema = systemNameSchema.extract(['commandCentre', 'grievance', 'mail', 'push']);

export const deliverySystemParamsSchema = z.object({ system: deliverySystemSchema });

const backlogSchema = z.object({
  /** Deliveries that jobs keep attempting. */
  waitingCount: z.number(),
  oldestQueuedAt: timestampSchema.nullable(),
  /** Deliveries that get no further attempt unless an official retries them. */
  failedCount: z.number(),
  /** The failed deliveries that have `isHeldBack`. */
  heldBackCount: z.number(),
});

const systemStatusSchema = z.object({
  system: systemNameSchema,
  state: z.enum(['notConfigured', 'failing', 'hasFailedDeliveries', 'delayed', 'unused', 'working']),
  lastSuccessAt: timestampSchema.nullable(),
  /** `detail` is the client's error message, which never quotes personal data. */
  lastFailure: z.object({ at: timestampSchema, cause: failureCauseSchema, detail: z.string() }).nullable(),
  /** Null for a system without a queue. */
  backlog: backlogSchema.nullable(),
});

export const systemStatusListSchema = createPageSchema(systemStatusSchema);

const deliverySchema = z.object({
  /** For a complaint or an alert, that record's `id`. */
  id: z.string(),
  subject: z.enum([
    'complaint',
    'alert',
    'alertUpdate',
    'resetCode',
    'invitation',
    'emailChangeNotice',
    'notification',
  ]),
  isFailed: z.boolean(),
  /** An SOS alert whose attempts this server stopped. It may be stale, so only a request with its `id` retries it. */
  isHeldBack: z.boolean(),
  queuedAt: timestampSchema,
  attemptCount: z.number(),
  /** The HTTP status with which a city system refused it. */
  refusalStatus: z.number().nullable(),
  /** The push service's error code. */
  errorCode: z.string().nullable(),
  /** Null unless the caller may read the complaint or alert. */
  address: z.string().nullable(),
});

export const deliveryListSchema = createPageSchema(deliverySchema);

export const retryDeliveriesRequestSchema = z.object({
  /** One delivery's `id`. If absent, every failed and waiting delivery that is not held back is retried. */
  id: z
    .string()
    .regex(/^[\da-f-]{1,36}$/)
    .optional(),
});

export const retryDeliveriesResultSchema = z.object({ deliveryCount: z.number() });

export type SystemName = z.infer<typeof systemNameSchema>;
export type DeliverySystem = z.infer<typeof deliverySystemSchema>;
export type SystemStatus = z.infer<typeof systemStatusSchema>;
export type SystemState = SystemStatus['state'];
export type QueuedDelivery = z.infer<typeof deliverySchema>;
export type DeliverySubject = QueuedDelivery['subject'];
export type RetryDeliveriesRequest = z.infer<typeof retryDeliveriesRequestSchema>;
export type RetryDeliveriesResult = z.infer<typeof retryDeliveriesResultSchema>;
