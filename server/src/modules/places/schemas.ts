import { z } from 'zod';

import { DOMAIN_RULES } from '../../domain-rules.js';
import { createQueryNumberSchema, latitudeSchema, longitudeSchema } from '../../http/schemas.js';

const placeKindSchema = z
  .enum(['stop', 'station', 'parkride', 'locality', 'street', 'pointOfInterest', 'address', 'postcode'])
  .meta({ id: 'PlaceKind' });

const placeResultSchema = z
  .object({
    id: z.string().describe('Unique within the region.'),
    kind: placeKindSchema,
    label: z.string().meta({ description: 'Differs between stops of one name.', example: 'High Street (Stand A)' }),
    description: z.string().meta({ description: 'What and where it is.', example: 'Bus stop · Maindee' }),
    lat: latitudeSchema,
    lon: longitudeSchema,
    stopId: z.string().optional().describe('The id in GET /stops of a stop, station or Park & Ride site.'),
  })
  .meta({ id: 'PlaceResult' });

export const placeSearchQuerySchema = z
  .object({
    q: z.string().max(DOMAIN_RULES.search.maxQueryLength),
    lat: createQueryNumberSchema(latitudeSchema)
      .optional()
      .describe('With `lon`, the point near which results rank higher. The default is the centre of the region.'),
    lon: createQueryNumberSchema(longitudeSchema).optional(),
    limit: createQueryNumberSchema(z.int().min(1).max(50)).optional().describe('The default is 10.'),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    error: 'lat and lon must be given together',
  });

export const placeListSchema = z.object({ places: z.array(placeResultSchema) }).meta({ id: 'PlaceList' });

export const reversePlaceQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
});

export type PlaceKind = z.infer<typeof placeKindSchema>;
export type PlaceResult = z.infer<typeof placeResultSchema>;
