import type { RouteObject } from 'react-router';

export const cityDataRoutes: RouteObject[] = [];
