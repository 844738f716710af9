export interface WakeLockService {
  /** Keeps the screen from turning off by itself. Returns a function that releases the lock. */
  acquireLock: () => () => void;
}
