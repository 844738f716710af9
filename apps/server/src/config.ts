import { DEFAULT_CITY_CONFIG } from '@civic/contract';
import * as z from 'zod';
import { StartupError } from './StartupError';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' });
const portSchema = z.coerce.number().int().min(0).max(65_535);
const phoneNumberSchema = z.string().regex(/^\+?\d{3,15}$/, 'expected 3 to 15 digits with an optional leading +');

export const settingsSchema = z.object({
  HOST: z.string().optional(),
  PORT: portSchema.default(4000),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected postgres://user:password@host:port/database' }),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
  PHOTO_DIRECTORY: z.string(),
  CITY_NAME: z.string().default(DEFAULT_CITY_CONFIG.cityName),
  CITY_NAME_TELUGU: z.string().default(DEFAULT_CITY_CONFIG.cityNameTelugu),
  EMERGENCY_NUMBER: phoneNumberSchema.default(DEFAULT_CITY_CONFIG.emergencyNumber),
  SMS_LINE: phoneNumberSchema,
  PAYMENT_URL: httpUrlSchema,
  MAP_TILE_URL: httpUrlSchema.optional(),
  MAP_TILE_ATTRIBUTION: z.string().default(DEFAULT_CITY_CONFIG.mapTileAttribution),
  GRIEVANCE_URL: httpUrlSchema,
  GRIEVANCE_API_KEY: z.string(),
  COMMAND_CENTRE_URL: httpUrlSchema,
  COMMAND_CENTRE_API_KEY: z.string(),
  PORTAL_URL: httpUrlSchema,
  PORTAL_API_KEY: z.string(),
  TAX_URL: httpUrlSchema,
  TAX_API_KEY: z.string(),
  SENSORS_URL: httpUrlSchema,
  SENSORS_API_KEY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('expected an email address'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

/** Parses the environment with `schema`. An empty variable counts as unset. The error names every bad setting. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, environment = process.env): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = issue.path.join('.');
    return `  ${name}: ${values[name] === undefined ? 'not set' : issue.message}`;
  });
  throw new StartupError(['Invalid configuration:', ...lines].join('\n'));
}
