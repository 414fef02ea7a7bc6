import { z } from 'zod';
import { createTextSchema, dateTimeSchema, latitudeSchema, longitudeSchema } from '../../http/schemas.js';

const MAX_VEHICLE_COUNT = 2000;

const vehicleSchema = z
  .object({
    id: createTextSchema(1, 100),
    model: createTextSchema(1, 100),
    bayName: createTextSchema(1, 200),
    lat: latitudeSchema,
    lon: longitudeSchema,
    available: z.boolean(),
  })
  .meta({ id: 'CarClubVehicle' });

export const vehicleListSchema = z.object({
  vehicles: z
    .array(vehicleSchema)
    .max(MAX_VEHICLE_COUNT)
    .refine((vehicles) => new Set(vehicles.map(({ id }) => id)).size === vehicles.length, 'Each id must be unique'),
});

export const carClubSchema = z
  .object({
    vehicles: z.array(vehicleSchema),
    bookingUrl: z.string().optional().describe("The operator's booking portal; present whenever there are vehicles"),
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'CarClub' });

export type Vehicle = z.infer<typeof vehicleSchema>;
export type CarClub = z.infer<typeof carClubSchema>;
