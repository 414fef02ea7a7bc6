import { onlineManager } from '@tanstack/react-query';

import { getErrorMessage } from '@/shared/api/api-error';
import { apiClient, setAccessToken, subscribeToUnauthorized } from '@/shared/api/client';
import { replyWithProblem, stubApi } from '@test/support/stub-api';

function getFailure(path: string) {
  return apiClient.get(path).catch((error: unknown) => error);
}

test('times out after 10 s', () => {
  expect(apiClient.defaults.timeout).toBe(10_000);
});

test('repeats the name of an array parameter', () => {
  expect(apiClient.getUri({ url: '/departures', params: { stopId: ['a', 'b'] } })).toBe(
    '/departures?stopId=a&stopId=b',
  );
});

test('sends the bearer token only while one is set', async () => {
  const api = stubApi({ 'GET /me': {} });

  setAccessToken('secret');
  await apiClient.get('/me');
  setAccessToken(undefined);
  await apiClient.get('/me');

  expect(api.requests.map(({ headers }) => headers.Authorization)).toEqual(['Bearer secret', undefined]);
});

test.each([
  ['reports a 401 for the current token', 'first', 1],
  ['ignores a 401 for a token that has since been replaced', 'second', 0],
])('%s', async (_, tokenAtResponse, expectedCallCount) => {
  const listener = jest.fn();
  const unsubscribe = subscribeToUnauthorized(listener);
  setAccessToken('first');
  stubApi({
    'GET /me': () => {
      setAccessToken(tokenAtResponse);
      return replyWithProblem(401, 'unauthorized');
    },
  });

  await getFailure('/me');
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test("words a problem with the feature's message for its code", async () => {
  stubApi({ 'GET /code': replyWithProblem(422, 'invalid_code') });

  expect(getErrorMessage(await getFailure('/code'), { invalid_code: 'Code not valid' })).toBe('Code not valid');
});

test('never shows the technical detail of an unknown problem', async () => {
  stubApi({ 'GET /code': replyWithProblem(422, 'new_rule') });

  expect(getErrorMessage(await getFailure('/code'))).toBe(
    "Something in that request isn't right. Please check it and try again.",
  );
});

test.each([
  [true, /^We couldn't reach/],
  [false, /^You're offline/],
])('words an unreachable server by the connection state (online: %s)', async (isOnline, expectedMessage) => {
  onlineManager.setOnline(isOnline);

  expect(getErrorMessage(await getFailure('/stops'))).toMatch(expectedMessage);
});
