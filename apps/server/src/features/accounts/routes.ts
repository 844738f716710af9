import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function addAccountRoutes(router: Router, dependencies: Dependencies): void {
  addSessionRoutes(router, dependencies);
  addPasswordRoutes(router, dependencies);
  addProfileRoutes(router, dependencies);
  addDeletionPageRoutes(router, dependencies);
}
