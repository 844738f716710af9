import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createWardBoundaryRoutes(_dependencies: Dependencies): Router {
  return Router();
}
