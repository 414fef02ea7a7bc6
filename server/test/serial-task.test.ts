import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createSerialTask } from '../src/serial-task.js';

test('a run starts after the one before it has ended', async () => {
  const events: string[] = [];
  const runTask = createSerialTask(async () => {
    events.push('start');
    await setImmediate();
    events.push('end');
  });

  await Promise.all([runTask(), runTask()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a failed run does not fail the next', async () => {
  const runTask = createSerialTask(vi.fn().mockRejectedValueOnce(new Error('failure')).mockResolvedValue(undefined));

  const results = await Promise.allSettled([runTask(), runTask()]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
