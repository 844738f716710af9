import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createOverviewRoutes(_dependencies: Dependencies): Router {
  return Router();
}
