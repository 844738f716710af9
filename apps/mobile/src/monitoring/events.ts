import * as z from 'zod';

// These schemas list every field that the app reports. None accepts free text or an identifier.

export const MAX_FRAME_COUNT = 20;

/** A route that is absent here reports nothing. The health screens are absent on purpose. */
export const routePatternSchema = z.enum([
  '/',
  '/+not-found',
  '/add-tax-account',
  '/air-quality',
  '/change-email',
  '/change-password',
  '/complaint/[id]',
  '/complaints',
  '/complete-profile',
  '/contacts',
  '/dashboard',
  '/delete-account',
  '/edit-profile',
  '/followed/[id]',
  '/forgot-password',
  '/metric/[metricKey]',
  '/nearby',
  '/notifications',
  '/official-profile',
  '/privacy',
  '/profile',
  '/register',
  '/report-issue',
  '/report-sanitation',
  '/reset-password',
  '/sanitation',
  '/scan-bin',
  '/service-request',
  '/sign-in',
  '/sos-alert',
  '/sos-picker',
  '/submission/[id]',
  '/task/[id]',
  '/tasks',
  '/tax-accounts',
  '/tax-bill/[id]',
  '/tax-summary',
  '/toilets',
  '/update-task',
  '/welcome',
]);

const versionSchema = z.string().regex(/^\d{1,4}(\.\d{1,4}){0,2}$/);

const submitActionSchema = z.enum(['account', 'complaint', 'follow', 'rating', 'reopen', 'statusUpdate', 'taxAccount']);

export const errorTypeSchema = z.enum([
  'Error',
  'TypeError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'ApiError',
  'ZodError',
  'other',
]);

const crashSchema = z.strictObject({
  type: z.literal('crash'),
  route: routePatternSchema,
  kind: z.enum(['render', 'fatal', 'nonFatal']),
  errorType: errorTypeSchema,
  /** `line:column` positions in the bundle, innermost first. */
  frames: z.array(z.string().regex(/^\d{1,7}:\d{1,8}$/)).max(MAX_FRAME_COUNT),
  /** The version whose source map resolves `frames`. The app can be updated before the crash is sent. */
  appVersion: versionSchema,
});

export const eventSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('screen'), route: routePatternSchema }),
  z.strictObject({ type: z.literal('submit'), route: routePatternSchema, action: submitActionSchema }),
  crashSchema,
]);

export const batchSchema = z.strictObject({
  appVersion: versionSchema,
  platform: z.enum(['android', 'ios']),
  osVersion: versionSchema,
  items: z.array(z.strictObject({ event: eventSchema, count: z.int().positive() })),
});

export type SubmitAction = z.infer<typeof submitActionSchema>;
export type Crash = z.infer<typeof crashSchema>;
