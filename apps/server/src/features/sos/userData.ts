// UNIMPLEMENTED(sos)
import type { Database } from '../../database/connection';
/** Runs in the transaction that deletes the account `uid`. */
export async function eraseSosUserData(_transaction: Database, _uid: string): Promise<void> {}
