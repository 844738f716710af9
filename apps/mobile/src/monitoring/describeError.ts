import { type Crash, errorTypeSchema, MAX_FRAME_COUNT } from './events';

const FRAME_PATTERN = /^\s+at .*:(\d{1,7}:\d{1,8})\)?$/;

/** Returns the parts of a thrown value that cannot quote user input. */
export function describeError(error: unknown): Pick<Crash, 'errorType' | 'frames'> {
  if (!(error instanceof Error)) return { errorType: 'other', frames: [] };
  // The stack starts with the message, whose lines can look like frames.
  const stackLines = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
  return {
    errorType: errorTypeSchema.safeParse(error.name).data ?? 'other',
    frames: stackLines.flatMap((line) => FRAME_PATTERN.exec(line)?.[1] ?? []).slice(0, MAX_FRAME_COUNT),
  };
}
