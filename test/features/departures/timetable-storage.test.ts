import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTimetableStorage } from '@/features/departures/timetable/timetable-storage';

import { buildRoute, buildTimetables } from './timetable-fixture';

function buildEntry(etag: string, ...routeNumbers: string[]) {
  const routes = routeNumbers.map((number) => buildRoute(number, [{ calls: 'A 08:00, B 08:10' }]));
  return { data: buildTimetables(...routes), etag, updatedAtMs: 1 };
}

async function listRouteKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:timetable-route:'));
}

const readAfterRestart = () => createTimetableStorage().read();

test('a stored timetable is read back after a restart', async () => {
  await createTimetableStorage().write(buildEntry('v1', '5', '9'));
  expect(await readAfterRestart()).toEqual(buildEntry('v1', '5', '9'));
});

test('a timetable of several batches is read back with its routes in order', async () => {
  jest.useRealTimers();
  const entry = buildEntry('v1', ...Array.from({ length: 100 }, (_, index) => String(index)));
  await createTimetableStorage().write(entry);
  expect(await readAfterRestart()).toEqual(entry);
});

test("a new timetable leaves one value per route and none of the previous one's", async () => {
  await createTimetableStorage().write(buildEntry('v1', '5', '9', '10'));
  await createTimetableStorage().write(buildEntry('v2', '5', '9'));
  expect(await listRouteKeys()).toHaveLength(2);
});

test('the previous timetable survives a write that fails part way', async () => {
  await createTimetableStorage().write(buildEntry('v1', '5'));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(createTimetableStorage().write(buildEntry('v2', '5', '9'))).rejects.toThrow('disk is full');

  expect(await readAfterRestart()).toEqual(buildEntry('v1', '5'));
});

test('confirming an unchanged timetable rewrites no route', async () => {
  const storage = createTimetableStorage();
  const entry = buildEntry('v1', '5');
  await storage.write(entry);
  const routeKeys = await listRouteKeys();

  await storage.write({ ...entry, updatedAtMs: 2 });

  expect([await listRouteKeys(), (await readAfterRestart())?.updatedAtMs]).toEqual([routeKeys, 2]);
});

test.each([
  ['truncated', '{"version":1,"value":{"id":'],
  ['of another format version', JSON.stringify({ version: 0, value: buildRoute('5', []) })],
  ['of the wrong shape', JSON.stringify({ version: 1, value: { id: '5' } })],
])('a timetable with a route value that is %s reads as absent', async (_, storedText) => {
  await createTimetableStorage().write(buildEntry('v1', '5', '9'));
  await AsyncStorage.setItem((await listRouteKeys())[0]!, storedText);
  expect(await readAfterRestart()).toBeUndefined();
});

test('an unreadable timetable is repaired by a download with the same ETag', async () => {
  await createTimetableStorage().write(buildEntry('v1', '5'));
  await AsyncStorage.multiRemove(await listRouteKeys());
  const storage = createTimetableStorage();
  await storage.read();

  await storage.write(buildEntry('v1', '5'));

  expect(await readAfterRestart()).toEqual(buildEntry('v1', '5'));
});
