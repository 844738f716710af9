import type { Clock } from '@civic/contract';
import type { Duration } from 'date-fns';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { milliseconds } from 'date-fns/milliseconds';

interface FakeClock extends Clock {
  advanceBy: (duration: Duration) => void;
}

export function createFakeClock(startTime: Date): FakeClock {
  let currentTime = startTime;
  return {
    now: () => currentTime,
    advanceBy(duration) {
      currentTime = addMilliseconds(currentTime, milliseconds(duration));
    },
  };
}
