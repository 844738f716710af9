import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createAuditRoutes(_dependencies: Dependencies): Router {
  return Router();
}
