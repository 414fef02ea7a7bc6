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

test('an update keeps a copy of a value that it cannot read', async () => {
  await AsyncStorage.setItem('counter', '{"version":3,"value":5}');

  await counter.update(() => 1);

  expect(await AsyncStorage.getItem('unreadable:counter')).toContain('{"version":3,"value":5}');
});

test('removal also erases the copy of an unreadable value', async () => {
  await AsyncStorage.setItem('counter', '{"version":3,"value":5}');
  await counter.update(() => 1);

  await counter.remove();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
