import { beforeEach, expect, test } from 'vitest';
import { signInOfficer } from '../../support/officer.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
let officer: Awaited<ReturnType<typeof signInOfficer>>;

beforeEach(async () => {
  await server.context.database.deleteFrom('feedPosts').execute();
  officer = await signInOfficer(server);
});

const submitPost = (fields = {}) => officer.post('/admin/posts', { id: 'post', text: 'Stop closed', ...fields });
const listPosts = async () => (await server.api.get('/feed')).body.posts;

test('a notice names stops by their codes', async () => {
  await submitPost({ routeNumbers: '5', stopIds: 'TSTBBB, tstccc' });

  expect(await listPosts()).toMatchObject([{ routeNumbers: ['5'], stopIds: ['B', 'C'] }]);
});

test('a period is read in London time', async () => {
  await submitPost({ endsAt: '2027-07-01T23:00' });

  expect(await listPosts()).toMatchObject([{ endsAt: '2027-07-01T22:00:00.000Z' }]);
});

test('the edit form shows what was typed', async () => {
  await submitPost({ stopIds: 'tstbbb', endsAt: '2027-07-01T23:00' });

  expect((await officer.get('/admin/posts/edit?id=post')).text).toMatch(/value="tstbbb".*value="2027-07-01T23:00"/s);
});

test('saving a post again edits it', async () => {
  await submitPost();
  await submitPost({ text: 'Stop reopened' });

  expect(await listPosts()).toMatchObject([{ text: 'Stop reopened' }]);
});

test('an unknown route is explained beside its field, and the text is kept', async () => {
  const { text } = await submitPost({ routeNumbers: '99' });

  expect(text).toMatch(
    /Stop closed<\/textarea>.*id="routeNumbers-help" class="field-error">One of these is not a route/s,
  );
});

test('a withdrawn post leaves the feed', async () => {
  await submitPost().expect(303);

  await officer.post('/admin/posts/withdrawal', { id: 'post' });

  expect(await listPosts()).toEqual([]);
});
