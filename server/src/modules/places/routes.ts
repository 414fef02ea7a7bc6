import type { Route } from '../../http/route.js';

export const placeRoutes: Route[] = [];
