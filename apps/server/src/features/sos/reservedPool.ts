import type { Dependencies } from '../../dependencies';

/** Returns `dependencies` with the connection pool that only SOS uses as its `database`. */
export function switchToReservedPool(dependencies: Dependencies): Dependencies {
  return { ...dependencies, database: dependencies.liveEvents.reservedDatabase };
}
