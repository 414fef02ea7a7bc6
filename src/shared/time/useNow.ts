import { startTransition, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current epoch milliseconds, refreshed every `intervalMs` and at once on return to the foreground. */
export function useNow(intervalMs = 10_000): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const refreshNow = () => setNowMs(Date.now());
    // A tick renders every mounted screen that shows a time, so it must not block a gesture.
    const timer = setInterval(() => startTransition(refreshNow), intervalMs);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
