import type { User } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { clearRefusals, REQUEST_FORWARD_TIMEOUT_MS, retryForwarding } from '../complaints/forwarding';
import { auditRetry } from './auditRetry';

/** Makes one attempt now if the complaint is refused or pending. Jobs continue if the system is unavailable. */
export async function resendComplaint(dependencies: Dependencies, actor: User, id: string): Promise<void> {
  await auditRetry(dependencies, { actor, system: 'grievance' }, (transactionDependencies) =>
    clearRefusals(transactionDependencies, [id]),
  );
  await retryForwarding(dependencies, id, REQUEST_FORWARD_TIMEOUT_MS);
}
