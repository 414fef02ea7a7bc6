import { beforeEach, expect, test } from 'vitest';
import { signIn } from '../../support/accounts.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
beforeEach(() => server.context.database.deleteFrom('feedPosts').execute());

const postToFeed = (post: object) =>
  server.api.post('/ingest/feed-posts').auth(server.apiKey, { type: 'bearer' }).send(post);
const withdrawPost = (id: string) =>
  server.api.delete(`/ingest/feed-posts/${id}`).auth(server.apiKey, { type: 'bearer' });
const listPosts = async () => (await server.api.get('/feed')).body.posts;
const listTexts = async () => (await listPosts()).map((post: { text: string }) => post.text);

test('lists posts newest first', async () => {
  await postToFeed({ text: 'Newer', postedAt: '2027-01-11T10:00:00Z' });
  await postToFeed({ text: 'Older', postedAt: '2027-01-10T10:00:00Z' });

  expect(await listTexts()).toEqual(['Newer', 'Older']);
});

test('replaces a post that is sent again, keeping its time', async () => {
  await postToFeed({ id: 'p1', text: 'First' });
  server.clock.advanceMinutes(30);
  await postToFeed({ id: 'p1', text: 'Corrected' });

  expect(await listPosts()).toMatchObject([{ text: 'Corrected', postedAt: '2027-01-12T08:00:00.000Z' }]);
});

test('holds a post until its postedAt', async () => {
  await postToFeed({ text: 'Embargoed', postedAt: '2027-01-12T09:00:00Z' });
  expect(await listTexts()).toEqual([]);

  server.clock.advanceMinutes(60);

  expect(await listTexts()).toEqual(['Embargoed']);
});

test('a withdrawn post stays withdrawn when its sender repeats it', async () => {
  await postToFeed({ id: 'p1', text: 'Wrong' });
  await withdrawPost('p1').expect(204);
  await postToFeed({ id: 'p1', text: 'Wrong' });

  expect(await listTexts()).toEqual([]);
});

test('of posts older than the latest 50, lists only notices that have not ended', async () => {
  const postedAt = '2027-01-01T00:00:00Z';
  await postToFeed({ text: 'Current notice', postedAt, routeNumbers: ['5'] });
  await postToFeed({ text: 'Ended notice', postedAt, stopIds: ['B'], endsAt: '2027-01-02T00:00:00Z' });
  await postToFeed({ text: 'Old post', postedAt });
  for (let index = 0; index < 50; index++) await postToFeed({ text: 'Recent' });

  expect((await listTexts()).slice(50)).toEqual(['Current notice']);
});

test.each([
  ['a link that is not http or https', { url: 'javascript:alert(1)' }, 'url'],
  ['an unknown route number', { routeNumbers: ['99'] }, 'routeNumbers'],
  ['an unknown stop id', { stopIds: ['missing'] }, 'stopIds'],
  [
    'a period that ends before it starts',
    { startsAt: '2027-01-13T00:00:00Z', endsAt: '2027-01-12T00:00:00Z' },
    'endsAt',
  ],
])('refuses %s', async (_title, fields, field) => {
  const { body } = await postToFeed({ text: 'Roadworks', ...fields });

  expect(body).toMatchObject({ status: 422, errors: [{ field }] });
});

test("refuses a traveller's token", async () => {
  const traveller = await signIn(server);

  expect((await traveller.post('/ingest/feed-posts', { text: 'Hello' })).status).toBe(401);
});

test('answers 304 while the feed is unchanged', async () => {
  const { headers } = await server.api.get('/feed');

  expect((await server.api.get('/feed').set('If-None-Match', headers.etag)).status).toBe(304);
});
