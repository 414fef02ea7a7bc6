import type { Route } from './http/route.js';
import { accountRoutes } from './modules/account/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { carClubRoutes } from './modules/car-club/routes.js';
import { communityTransportRoutes } from './modules/community-transport/routes.js';
import { contactRoutes } from './modules/contacts/routes.js';
import { departureRoutes } from './modules/departures/routes.js';
import { feedRoutes } from './modules/feed/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { journeyRoutes } from './modules/journeys/routes.js';
import { liveRoutes } from './modules/live/routes.js';
import { placeRoutes } from './modules/places/routes.js';
import { reportRoutes } from './modules/reports/routes.js';
import { stopRoutes } from './modules/stops/routes.js';
import { timetableRoutes } from './modules/timetables/routes.js';

export const apiRoutes: Route[] = [
  ...departureRoutes,
  ...placeRoutes,
  ...journeyRoutes,
  ...stopRoutes,
  ...timetableRoutes,
  ...carClubRoutes,
  ...feedRoutes,
  ...contactRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...communityTransportRoutes,
  ...reportRoutes,
  ...liveRoutes,
  ...healthRoutes,
];
