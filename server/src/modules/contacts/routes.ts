import { z } from 'zod';
import { defineRoute } from '../../http/route.js';

const contactSchema = z
  .object({
    id: z.string(),
    group: z.string(),
    name: z.string(),
    phone: z.string().optional(),
    email: z.string().optional(),
    hours: z.string().optional(),
  })
  .meta({ id: 'Contact' });

const listContacts = defineRoute({
  method: 'get',
  path: '/contacts',
  operationId: 'listContacts',
  summary: "The council's contacts, in the order of contacts.csv",
  access: 'public',
  response: z.object({ contacts: z.array(contactSchema) }),
  handler: ({ context }) => ({ contacts: context.regionStore.getRegion().contacts }),
});

export const contactRoutes = [listContacts];
