/** A full disk must not stop an alert or a cancellation, which continue from memory. */
export function logStorageFailure(error: unknown): void {
  console.warn('Writing SOS state to storage failed', error);
}
