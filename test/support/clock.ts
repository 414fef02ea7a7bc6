import { act } from '@testing-library/react-native';

/** Tuesday 12 January 2027, 08:42 in London. Every test starts at this time. */
export const TEST_NOW_MS = Date.parse('2027-01-12T08:42:00Z');

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
