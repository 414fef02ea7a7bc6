import AsyncStorage from '@react-native-async-storage/async-storage';

import { defineCachedResource, revalidateResource } from '@/shared/api/cached-resource';
import { TEST_NOW_MS } from '@test/support/clock';
import { replyWith, stubApi } from '@test/support/stub-api';

const resource = defineCachedResource({ key: 'contacts', version: 1, path: '/contacts' });
const STORED_ENTRY = { data: { contacts: ['old'] }, etag: '"1"', updatedAtMs: 0 };

test('keeps the stored data and renews its stamp when the ETag still matches', async () => {
  await resource.storage.write(STORED_ENTRY);
  stubApi({
    'GET /contacts': ({ headers }) => (headers['If-None-Match'] === '"1"' ? replyWith(304) : { contacts: [] }),
  });

  expect(await revalidateResource(resource)).toEqual({ ...STORED_ENTRY, updatedAtMs: TEST_NOW_MS });
});

test('stores a changed response with its ETag', async () => {
  await resource.storage.write(STORED_ENTRY);
  stubApi({ 'GET /contacts': replyWith(200, { contacts: ['new'] }, { etag: '"2"' }) });

  await revalidateResource(resource);

  expect(await resource.storage.read()).toMatchObject({ data: { contacts: ['new'] }, etag: '"2"' });
});

test('rejects a Wi-Fi sign-in page and keeps the stored copy', async () => {
  await resource.storage.write(STORED_ENTRY);
  stubApi({ 'GET /contacts': replyWith(200, '<html>Sign in</html>') });

  await expect(revalidateResource(resource)).rejects.toThrow('not a JSON object');
  expect(await resource.storage.read()).toEqual(STORED_ENTRY);
});

test('returns the response when storage is full', async () => {
  stubApi({ 'GET /contacts': { contacts: ['new'] } });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  expect(await revalidateResource(resource)).toMatchObject({ data: { contacts: ['new'] } });
});
