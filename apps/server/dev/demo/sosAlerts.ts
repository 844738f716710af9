import type { CloseSosRequest, Coordinates, SosType } from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies';
import { cancelAlert, raiseAlert } from '../../src/features/sos/citizenActions';
import { acknowledgeAlert, closeAlert } from '../../src/features/sos/operatorActions';
import { createFakeClock } from '../fakes/fakeClock';
import type { DemoUserLookup } from './accounts';

interface DemoAlert extends Coordinates {
  username: string;
  type: SosType;
  ageHours: number;
  /** Absent for an alert that the citizen cancelled. */
  closure?: CloseSosRequest;
}

// prettier-ignore
const DEMO_ALERTS: DemoAlert[] = [
  { username: 'sujatha', type: 'industrialFire', ageHours: 170, lat: 17.6871, lng: 83.2093,
    closure: { outcome: 'handedOver', remark: 'Gajuwaka fire station sent two engines.' } },
  { username: 'citizen', type: 'dogBite', ageHours: 75, lat: 17.7412, lng: 83.3355,
    closure: { outcome: 'helpProvided', remark: 'Taken to the urban health centre. Dog squad informed.' } },
  { username: 'ravi_teja', type: 'crime', ageHours: 28, lat: 17.7268, lng: 83.3069 },
  { username: 'ravi_teja', type: 'medical', ageHours: 5, lat: 17.7351, lng: 83.3024,
    closure: { outcome: 'helpProvided', remark: 'The ambulance arrived in 11 minutes.' } },
];

/** History only: an unacknowledged alert would sound the alarm in every operator's console. */
export async function createDemoSosAlerts(dependencies: Dependencies, getUser: DemoUserLookup): Promise<void> {
  const operator = getUser('operator');
  for (const { username, type, ageHours, lat, lng, closure } of DEMO_ALERTS) {
    const clock = createFakeClock(subHours(dependencies.clock.now(), ageHours));
    const pastDependencies = { ...dependencies, clock };
    const citizen = getUser(username);
    const id = randomUUID();

    await raiseAlert(pastDependencies, citizen, { id, type, position: { lat, lng, accuracyM: 14, ageMs: 2_000 } });
    clock.advanceBy({ seconds: 20 });
    if (closure) {
      await acknowledgeAlert(pastDependencies, operator, id);
      clock.advanceBy({ minutes: 25 });
      await closeAlert(pastDependencies, operator, id, closure);
    } else {
      await cancelAlert(pastDependencies, citizen, id);
    }
  }
}
