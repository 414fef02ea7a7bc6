import { memoizeByObject } from '../../collections/maps.js';
import { EncodedJson } from '../../http/response-bodies.js';
import { defineRoute } from '../../http/route.js';
import type { Region } from '../../region/region.js';
import { regionSummarySchema, stopListSchema } from './schemas.js';

const getStopList = memoizeByObject(({ stops, routes }: Region) => new EncodedJson({ stops, routes }));

const listStops = defineRoute({
  method: 'get',
  path: '/stops',
  operationId: 'listStops',
  summary:
    "The region's stops, stations and Park & Ride sites, and the routes that serve them. Supports If-None-Match.",
  access: 'public',
  response: stopListSchema,
  handler: ({ context }) => getStopList(context.regionStore.getRegion()),
});

const getRegionSummary = defineRoute({
  method: 'get',
  path: '/region',
  operationId: 'getRegionSummary',
  summary: "The region's name, data credits and the dates that its timetable covers",
  access: 'public',
  response: regionSummarySchema,
  handler({ context }) {
    const { info, timetableStartDate, timetableEndDate } = context.regionStore.getRegion();
    const { name, councilName, center, attributions } = info;
    return { name, councilName, center, attributions, timetableStartDate, timetableEndDate };
  },
});

export const stopRoutes = [listStops, getRegionSummary];
