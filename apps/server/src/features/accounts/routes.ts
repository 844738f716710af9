import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { addPasswordRoutes } from './passwordRoutes';
import { addProfileRoutes } from './profileRoutes';
import { addPublicPageRoutes } from './publicPages/routes';
import { addSessionRoutes } from './sessionRoutes';

export function addAccountRoutes(router: Router, dependencies: Dependencies): void {
  addSessionRoutes(router, dependencies);
  addPasswordRoutes(router, dependencies);
  addProfileRoutes(router, dependencies);
  addPublicPageRoutes(router, dependencies);
}
