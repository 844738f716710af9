import type { RouteObject } from 'react-router';

export const wardBoundaryRoutes: RouteObject[] = [];
