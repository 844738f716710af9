import { type DestinationStream, type Logger, pino } from 'pino';

export function createLogger(level: string, destination: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Keeps a fixed list of properties. Others, such as PostgreSQL's `detail`, quote the values of a row. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}
