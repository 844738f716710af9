export interface BackgroundTask {
  /** Resolves when the work that is running has finished. */
  stop: () => Promise<void>;
}

/** Calls `task` every `intervalMs`, unless its previous call is still running. */
export function repeatTask(
  task: () => Promise<void>,
  intervalMs: number,
  onError: (error: unknown) => void,
): BackgroundTask {
  let runningCall: Promise<void> | undefined;
  const timer = setInterval(() => {
    runningCall ??= task()
      .catch(onError)
      .finally(() => (runningCall = undefined));
  }, intervalMs);

  return {
    async stop() {
      clearInterval(timer);
      await runningCall;
    },
  };
}
