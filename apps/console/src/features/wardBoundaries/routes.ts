import type { RouteObject } from 'react-router';
import { WardBoundariesPage } from './WardBoundariesPage';

export const wardBoundaryRoutes: RouteObject[] = [{ path: 'settings/ward-boundaries', Component: WardBoundariesPage }];
