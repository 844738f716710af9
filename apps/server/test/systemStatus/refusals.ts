import { vi } from 'vitest';
import { CitySystemError } from '../../src/integrations/citySystem';
import { createRegisteredComplaint } from '../support/complaints';

export const REFUSAL = new CitySystemError('Refused', { status: 422 });

export async function createRefusedComplaint(testServer) {
  const registerGrievance = vi.spyOn(testServer.grievanceSystem, 'registerGrievance').mockRejectedValueOnce(REFUSAL);
  const scenario = await createRegisteredComplaint(testServer);
  return { ...scenario, registerGrievance: registerGrievance.mockClear() };
}
