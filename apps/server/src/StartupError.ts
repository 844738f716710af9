/** A start-up failure that the operator can correct. Its message is printed without a stack trace. */
export class StartupError extends Error {}

export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
