// UNIMPLEMENTED(complaints)
import { Router } from 'express';
export const createBinRoutes = (_dependencies: unknown): Router => Router();
