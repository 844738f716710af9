import type { RouteObject } from 'react-router';

export const systemStatusRoutes: RouteObject[] = [];
