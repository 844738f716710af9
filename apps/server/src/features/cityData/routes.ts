import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createCityDataRoutes(_dependencies: Dependencies): Router {
  return Router();
}
