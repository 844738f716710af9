import { createTextSchema, type SosStatus, type SosType } from '@civic/contract';
import * as z from 'zod';
import { callCitySystem, type CitySystemEndpoint } from './citySystem';

const MAX_ALERT_ID_LENGTH = 64;

/** Every field is null if the phone has sent no position. */
interface AlertPosition {
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  locatedAt: Date | null;
  address: string | null;
}

interface NewAlert extends AlertPosition {
  /** The idempotency key: a repeat returns the first `alertId` and changes nothing. */
  id: string;
  type: SosType;
  name: string;
  mobile: string | null;
  raisedAt: Date;
}

/** The alert's whole changeable state, so the latest update replaces any that was missed. */
interface AlertUpdate extends AlertPosition {
  /** Increases with each change. */
  revision: number;
  status: SosStatus;
  falseAlarmReportedAt: Date | null;
}

/** Each call rejects with `CitySystemError`, after `timeoutMs` at the latest. */
export interface CommandCentre {
  raiseAlert: (alert: NewAlert, timeoutMs: number) => Promise<{ alertId: string }>;
  updateAlert: (alertId: string, update: AlertUpdate, timeoutMs: number) => Promise<void>;
}

const raiseResponseSchema = z.object({ alertId: createTextSchema(1, MAX_ALERT_ID_LENGTH) });

export function createCommandCentreClient(endpoint: CitySystemEndpoint): CommandCentre {
  return {
    raiseAlert(alert, timeoutMs) {
      const request = { method: 'POST', path: '/sos', body: alert, idempotencyKey: alert.id, timeoutMs };
      return callCitySystem(endpoint, request, raiseResponseSchema);
    },
    async updateAlert(alertId, update, timeoutMs) {
      const request = { method: 'PUT', path: '/sos/:alertId', pathParameters: { alertId }, body: update, timeoutMs };
      await callCitySystem(endpoint, request, z.unknown());
    },
  };
}
