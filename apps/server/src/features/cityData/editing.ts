import type { Dependencies } from '../../dependencies';
import { RequestError } from '../../http/RequestError';
import { lockCityData } from './lockCityData';

/** Calls `edit` with dependencies whose `database` is a transaction that holds the lock of `lockCityData`. */
export function runCityEdit<Result>(
  dependencies: Dependencies,
  edit: (context: Dependencies) => Promise<Result>,
): Promise<Result> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockCityData(transaction);
    return edit({ ...dependencies, database: transaction });
  });
}

export function createEditConflictError(id: string): RequestError {
  return new RequestError('editConflict', `Record has changed since the caller read it: id=${id}`);
}
