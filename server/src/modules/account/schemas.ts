import { z } from 'zod';
import { dateTimeSchema } from '../../http/schemas.js';

export const userProfileSchema = z
  .object({
    userId: z.uuid(),
    email: z.string(),
    ctRegistered: z.boolean(),
    name: z.string().optional(),
    phone: z.string().optional().describe('E.164'),
    homeAddress: z.string().optional(),
    workAddress: z.string().optional(),
    mobilityNeeds: z.string().optional(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'UserProfile', description: 'Name, phone and addresses are present when ctRegistered is true.' });

export type UserProfile = z.infer<typeof userProfileSchema>;
