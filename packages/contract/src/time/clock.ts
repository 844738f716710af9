export interface Clock {
  now: () => Date;
}

/** Entry points inject this clock; tests inject a fake one. */
export const systemClock: Clock = { now: () => new Date() };
