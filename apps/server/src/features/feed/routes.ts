// UNIMPLEMENTED(complaints)
import { Router } from 'express';
export const createFeedRoutes = (_dependencies: unknown): Router => Router();
