// UNIMPLEMENTED(sos)
import { Router } from 'express';
export const createSosRoutes = (_dependencies: unknown): Router => Router();
