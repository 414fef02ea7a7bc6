import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { carClubSchema, vehicleListSchema } from './schemas.js';
import { getCarClub, replaceVehicles } from './service.js';

const getCarClubRoute = defineRoute({
  method: 'get',
  path: '/carclub',
  operationId: 'getCarClub',
  summary: 'Car club vehicles and the booking portal',
  access: 'public',
  response: carClubSchema,
  handler: ({ context }) => getCarClub(context),
});

const replaceVehiclesRoute = defineRoute({
  method: 'put',
  path: '/ingest/car-club-vehicles',
  operationId: 'replaceCarClubVehicles',
  summary: 'Replaces the whole list of car club vehicles',
  access: 'api-key',
  body: vehicleListSchema,
  maxBodyBytes: 1024 * 1024,
  response: z.object({ storedCount: z.int(), outsideRegionIds: z.array(z.string()) }),
  handler: ({ context, body }) => replaceVehicles(context, body.vehicles),
});

export const carClubRoutes = [getCarClubRoute, replaceVehiclesRoute];
