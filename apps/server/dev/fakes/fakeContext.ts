import type { Dependencies } from '../../src/dependencies';
import type { Outages } from './outages';

/** What a fake city system is built from. */
export interface FakeContext extends Pick<Dependencies, 'database' | 'clock' | 'logger'> {
  outages: Outages;
}
