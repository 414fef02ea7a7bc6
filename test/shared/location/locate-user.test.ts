import { FIX_TIMEOUT_MS, locateUser } from '@/shared/location/locate-user';
import { createFakePlatform, OUTSIDE_POSITION, type FakePlatform } from '@test/fakes/fake-platform';
import { fakeRegionBundle } from '@test/fakes/fake-region-bundle';

function locate({ location }: FakePlatform, shouldPrompt = true) {
  return locateUser(location, fakeRegionBundle.coverage, { shouldPrompt });
}

test('returns a position inside the region', async () => {
  expect(await locate(createFakePlatform())).toMatchObject({ status: 'inside', position: fakeRegionBundle.center });
});

test.each([
  ['outside', { position: OUTSIDE_POSITION }],
  ['denied', { locationPermission: 'denied' }],
  ['servicesOff', { hasLocationServices: false }],
] as const)('reports %s with no position', async (status, state) => {
  expect(await locate(createFakePlatform(state))).toEqual({ status });
});

test('does not prompt unless it is asked to', async () => {
  const platform = createFakePlatform({ locationPermission: 'undetermined' });

  expect(await locate(platform, false)).toEqual({ status: 'notAsked' });
  expect(platform.location.requestPermission).not.toHaveBeenCalled();
});

test('times out when no fix comes', async () => {
  const platform = createFakePlatform();
  platform.location.getPosition.mockReturnValue(new Promise(() => undefined));

  const result = locate(platform);
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'noFix' });
});
