import { listStaffSosAlerts } from '@civic/contract';
import { createCitizen, signInUser } from './api';

export const RAISE_LINE = 'POST /sos-alerts';
export const RETRY_WINDOW_MS = 5 * 60_000;

let operatorSignIn;

export function getOperator() {
  operatorSignIn ??= signInUser('operator');
  return operatorSignIn;
}

/** The random mobile number separates this citizen's alerts from those of other tests. */
export function createSosCitizen() {
  const [randomNumber] = crypto.getRandomValues(new Uint32Array(1));
  return createCitizen({ mobile: String(8_000_000_000 + (randomNumber % 1_000_000_000)) });
}

/** Returns the citizen's alerts as the operator sees them, newest first. */
export async function listServerAlerts(citizen) {
  const { connection } = await getOperator();
  return (await listStaffSosAlerts(connection, { search: citizen.user.mobile })).items;
}

/** Gives `device` its own clock. The returned function moves it without running timers, as in a suspended app. */
export function installAdjustableClock(device) {
  let offsetMs = 0;
  device.services.clock = { now: () => new Date(Date.now() + offsetMs) };
  return (durationMs) => {
    offsetMs += durationMs;
  };
}

/** Leaves GPS requests unanswered. The returned function answers them. */
export function suspendGps(device) {
  let resolveFix;
  const fixPromise = new Promise((resolve) => (resolveFix = resolve));
  device.services.location.getCurrentFix = () => fixPromise;
  return resolveFix;
}
