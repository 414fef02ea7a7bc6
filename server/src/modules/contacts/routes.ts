import { z } from 'zod';
import { EncodedJson } from '../../http/response-bodies.js';
import { defineRoute } from '../../http/route.js';
import { contactSchema } from './schemas.js';

const listContacts = defineRoute({
  method: 'get',
  path: '/contacts',
  operationId: 'listContacts',
  summary: "The council's contacts, in the order of contacts.csv",
  access: 'public',
  response: z.object({ contacts: z.array(contactSchema) }),
  handler: ({ context }) => new EncodedJson({ contacts: context.regionStore.getRegion().contacts }),
});

export const contactRoutes = [listContacts];
