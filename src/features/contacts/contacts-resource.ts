import { defineCachedResource } from '@/shared/api/cached-resource';
import type { ResponseBody, Schema } from '@/shared/api/types';

export type Contact = Schema<'Contact'>;

export const contactsResource = defineCachedResource<ResponseBody<'listContacts'>>({
  key: 'contacts',
  version: 1,
  path: '/contacts',
});
