import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createImportRoutes(_dependencies: Dependencies): Router {
  return Router();
}
