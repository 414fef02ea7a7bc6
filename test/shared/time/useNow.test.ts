import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useNow } from '@/shared/time/useNow';
import { advanceTime, TEST_NOW_MS } from '@test/support/clock';

test('ticks at its interval', async () => {
  const { result } = renderHook(() => useNow(10_000));

  await advanceTime(25_000);

  expect(result.current).toBe(TEST_NOW_MS + 20_000);
});

test('catches up at once on return to the foreground', () => {
  const { result } = renderHook(() => useNow());
  jest.setSystemTime(TEST_NOW_MS + 240_000);

  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));

  expect(result.current).toBe(TEST_NOW_MS + 240_000);
});
