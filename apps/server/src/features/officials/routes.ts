import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createOfficialRoutes(_dependencies: Dependencies): Router {
  return Router();
}
