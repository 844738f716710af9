// UNIMPLEMENTED(records)
import type { Database } from '../../database/connection';
/** Runs in the transaction that deletes the account `uid`. */
export async function eraseHealthUserData(_transaction: Database, _uid: string): Promise<void> {}
