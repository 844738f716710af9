import { type ComplaintKind, createTextSchema } from '@civic/contract';
import * as z from 'zod';
import { type CitySystemEndpoint, callCitySystem } from './citySystem';

const MAX_COMPLAINT_ID_LENGTH = 64;

export interface Grievance {
  /** The idempotency key: a repeat returns the first `complaintId`. */
  id: string;
  kind: ComplaintKind;
  category: string;
  description: string;
  name: string;
  mobile: string | null;
  lat: number;
  lng: number;
  address: string | null;
  landmark: string | null;
  wardNo: number | null;
  binId: string | null;
  createdAt: Date;
}

export interface GrievanceSystem {
  /** Rejects with `CitySystemError`, after `timeoutMs` at the latest. */
  registerGrievance: (grievance: Grievance, timeoutMs: number) => Promise<{ complaintId: string }>;
}

const responseSchema = z.object({ complaintId: createTextSchema(1, MAX_COMPLAINT_ID_LENGTH) });

export function createGrievanceClient(endpoint: CitySystemEndpoint): GrievanceSystem {
  return {
    registerGrievance(grievance, timeoutMs) {
      const request = { method: 'POST', path: '/grievance', body: grievance, idempotencyKey: grievance.id, timeoutMs };
      return callCitySystem(endpoint, request, responseSchema);
    },
  };
}
