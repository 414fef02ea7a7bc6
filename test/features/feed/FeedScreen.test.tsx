import { fireEvent, screen } from '@testing-library/react-native';

import { FeedScreen } from '@/features/feed';
import { renderWithProviders } from '@test/support/render';
import { replyWithProblem, stubApi } from '@test/support/stub-api';

const post = {
  id: 'post',
  text: 'High Street has reopened.',
  postedAt: '2027-01-12T08:15:00Z',
  url: '',
  routeNumbers: [],
  stopIds: [],
};

test("opens a post's link in the in-app browser", async () => {
  stubApi({ 'GET /feed': { posts: [{ ...post, url: 'https://council.example/news' }] } });
  const { platform } = await renderWithProviders(<FeedScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /High Street has reopened/ }));

  expect(platform.openInAppBrowser).toHaveBeenCalledWith('https://council.example/news');
});

test('does not offer a link that is not http or https', async () => {
  stubApi({ 'GET /feed': { posts: [{ ...post, url: 'intent://other-app' }] } });
  await renderWithProviders(<FeedScreen />);
  await screen.findByText(post.text);

  expect(screen.queryByText('Read more')).toBeNull();
});

test('keeps the saved posts when a refresh fails', async () => {
  const api = stubApi({ 'GET /feed': { posts: [post] } });
  await renderWithProviders(<FeedScreen />);
  await screen.findByText(post.text);
  api.stub({ 'GET /feed': replyWithProblem(503, 'database_unavailable') });

  fireEvent.press(screen.getByRole('button', { name: 'Refresh' }));

  expect(await screen.findByText("We couldn't refresh. Showing saved posts.", {}, { timeout: 10_000 })).toBeVisible();
  expect(screen.getByText(post.text)).toBeVisible();
});

test('explains an empty feed', async () => {
  stubApi({ 'GET /feed': { posts: [] } });
  await renderWithProviders(<FeedScreen />);

  expect(await screen.findByRole('heading', { name: 'Nothing to report' })).toBeVisible();
});
