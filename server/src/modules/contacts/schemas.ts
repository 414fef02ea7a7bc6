import { z } from 'zod';

export const contactSchema = z
  .object({
    id: z.string(),
    group: z.string(),
    name: z.string(),
    phone: z.string().optional(),
    email: z.string().optional(),
    hours: z.string().optional(),
  })
  .meta({ id: 'Contact' });

export type Contact = z.infer<typeof contactSchema>;
