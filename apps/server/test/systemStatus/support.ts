import { listSystemStatuses } from '@civic/contract';
import { vi } from 'vitest';
import { CitySystemError } from '../../src/integrations/citySystem';
import { createRegisteredComplaint } from '../support/complaints';
import { createSentAlert } from '../support/sos';
import { createOfficial } from '../support/users';

export const REFUSAL = new CitySystemError('Refused', { status: 422 });

export async function connectAdministrator(testServer, otherPermissions = []) {
  return (await createOfficial(testServer, { permissions: ['manageStaff', ...otherPermissions] })).connection;
}

export async function getSystemStatus(testServer, system) {
  const { items } = await listSystemStatuses(await connectAdministrator(testServer));
  return items.find((status) => status.system === system);
}

export async function createRefusedComplaint(testServer) {
  const registerGrievance = vi.spyOn(testServer.grievanceSystem, 'registerGrievance').mockRejectedValueOnce(REFUSAL);
  const scenario = await createRegisteredComplaint(testServer);
  return { ...scenario, registerGrievance: registerGrievance.mockClear() };
}

export async function createRefusedAlert(testServer) {
  const raiseAlert = vi.spyOn(testServer.commandCentre, 'raiseAlert').mockRejectedValueOnce(REFUSAL);
  const scenario = await createSentAlert(testServer);
  return { ...scenario, raiseAlert: raiseAlert.mockClear() };
}
