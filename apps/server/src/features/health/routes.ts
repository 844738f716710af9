// UNIMPLEMENTED(records)
import { Router } from 'express';
export const createHealthRoutes = (_dependencies: unknown): Router => Router();
