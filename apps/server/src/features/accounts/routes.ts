import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { createDeletionPageRoutes } from './deletionPage/routes';
import { createPasswordRoutes } from './passwordRoutes';
import { createProfileRoutes } from './profileRoutes';
import { createSessionRoutes } from './sessionRoutes';

export function createAccountRoutes(dependencies: Dependencies): Router {
  return Router().use(
    createSessionRoutes(dependencies),
    createPasswordRoutes(dependencies),
    createProfileRoutes(dependencies),
    createDeletionPageRoutes(dependencies),
  );
}
