import type { Route } from '../../http/route.js';

export const communityTransportRoutes: Route[] = [];
