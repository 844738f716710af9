// UNIMPLEMENTED(records)
import { Router } from 'express';
export const createTaxRoutes = (_dependencies: unknown): Router => Router();
