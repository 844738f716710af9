import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createSystemStatusRoutes(_dependencies: Dependencies): Router {
  return Router();
}
