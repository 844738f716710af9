import { systemClock } from '@civic/contract';
import closeWithGrace from 'close-with-grace';
import path from 'node:path';
import { destination } from 'pino';
import { readSettings, settingsSchema } from './config';
import { createApp } from './createApp';
import { checkConnection, createDatabase } from './database/connection';
import { createLiveEvents } from './database/liveEvents';
import { migrateDatabase } from './database/migrate';
import { createReservedDatabase } from './features/sos/reservedPool';
import { addCallRecording } from './features/systemStatus/addCallRecording';
import { createCommandCentreClient } from './integrations/commandCentre';
import { createGrievanceClient } from './integrations/grievanceSystem';
import { createSmtpMailer } from './integrations/mailer';
import { createPortalClient } from './integrations/portal';
import { createExpoPushService } from './integrations/pushService';
import { createSensorFeedClient } from './integrations/sensorFeed';
import { createTaxClient } from './integrations/taxSystem';
import { createLogger } from './logger';
import { CONSOLE_DIRECTORY } from './paths';
import { SHUTDOWN_TIMEOUT_MS, startServer } from './startServer';
import { exitOnStartupError } from './StartupError';

async function main(): Promise<void> {
  const settings = readSettings(settingsSchema);
  const databaseUrl = settings.DATABASE_URL;
  const logger = createLogger(settings.LOG_LEVEL, destination());
  await checkConnection(databaseUrl);
  await migrateDatabase(databaseUrl, logger);

  const dependencies = addCallRecording({
    database: createDatabase(databaseUrl, logger),
    reservedDatabase: createReservedDatabase(databaseUrl, logger),
    liveEvents: createLiveEvents(databaseUrl, logger),
    clock: systemClock,
    logger,
    cityConfig: {
      cityName: settings.CITY_NAME,
      cityNameTelugu: settings.CITY_NAME_TELUGU,
      emergencyNumber: settings.EMERGENCY_NUMBER,
      smsLine: settings.SMS_LINE,
      paymentUrl: settings.PAYMENT_URL,
      mapTileUrl: settings.MAP_TILE_URL ?? null,
      mapTileAttribution: settings.MAP_TILE_ATTRIBUTION,
    },
    photoDirectory: path.resolve(settings.PHOTO_DIRECTORY),
    consoleDirectory: CONSOLE_DIRECTORY,
    isCookieSecure: true,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    commandCentre: createCommandCentreClient({
      baseUrl: settings.COMMAND_CENTRE_URL,
      apiKey: settings.COMMAND_CENTRE_API_KEY,
    }),
    mailer: createSmtpMailer({ smtpUrl: settings.SMTP_URL, senderAddress: settings.MAIL_FROM }),
    portal: createPortalClient({ baseUrl: settings.PORTAL_URL, apiKey: settings.PORTAL_API_KEY }),
    pushService: settings.EXPO_ACCESS_TOKEN ? createExpoPushService({ accessToken: settings.EXPO_ACCESS_TOKEN }) : null,
    sensorFeed: createSensorFeedClient({ baseUrl: settings.SENSORS_URL, apiKey: settings.SENSORS_API_KEY }),
    taxSystem: createTaxClient({ baseUrl: settings.TAX_URL, apiKey: settings.TAX_API_KEY }),
    grievanceSystem: createGrievanceClient({ baseUrl: settings.GRIEVANCE_URL, apiKey: settings.GRIEVANCE_API_KEY }),
  });
  const server = await startServer({
    app: createApp(dependencies),
    dependencies,
    databaseUrl,
    host: settings.HOST,
    port: settings.PORT,
    metricsAddress:
      settings.METRICS_PORT === undefined ? undefined : { host: settings.METRICS_HOST, port: settings.METRICS_PORT },
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err ? 'fatal' : 'info']({ signal, err }, 'Server stopping');
    await server.stop();
  });
  logger.info({ port: server.port, metricsPort: server.metricsPort }, 'Server listening');
}

await main().catch(exitOnStartupError);
