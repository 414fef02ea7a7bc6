import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { defineStoredValue } from '@/shared/storage/stored-value';

const counter = defineStoredValue({ key: 'counter', version: 2, schema: z.number() });

test.each([
  ['another version', '{"version":1,"value":5}'],
  ['the wrong shape', '{"version":2,"value":"five"}'],
  ['truncated JSON', '{"version":2,"val'],
])('reads %s as absent', async (_, text) => {
  await AsyncStorage.setItem('counter', text);

  expect(await counter.read()).toBeUndefined();
});

test('loses no concurrent update', async () => {
  await Promise.all([1, 2, 3].map(() => counter.update((count = 0) => count + 1)));

  expect(await counter.read()).toBe(3);
});

test('carries on after a failed write', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await expect(counter.write(1)).rejects.toThrow('Disk full');

  await counter.write(2);

  expect(await counter.read()).toBe(2);
});
