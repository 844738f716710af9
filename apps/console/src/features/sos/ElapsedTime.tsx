import { useNow } from '../../services';
import { formatInterval } from './labels';

const TICK_MS = 1_000;

export function ElapsedTime({ since }: { since: string }): string {
  return formatInterval(since, useNow(TICK_MS));
}
