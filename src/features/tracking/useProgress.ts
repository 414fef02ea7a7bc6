import { useEffect, useEffectEvent, useState } from 'react';

import type { JourneyParams } from '@/navigation/routes';
import { usePositionWatch } from '@/shared/location/usePositionWatch';
import type { PositionFix } from '@/shared/platform/platform';
import { usePlatform } from '@/shared/platform/PlatformProvider';

import { hasExpired, isSameJourney, useActiveJourney } from './active-journey';
import { applyFix, createProgress, getPhase } from './progress/progress';
import type { TrackedRoute } from './progress/tracked-route';

/** The stored offset only has to tell one pass of a street from another. */
const SAVE_INTERVAL_M = 200;

/**
 * Until arrival or unmount, watches the position, keeps the screen awake and stores the journey. The active journey
 * must have loaded before this mounts.
 */
export function useProgress(journey: JourneyParams, route: TrackedRoute) {
  const { keepScreenAwake } = usePlatform();
  const { activeJourney, saveJourney, clearJourney } = useActiveJourney();
  const [progress, setProgress] = useState(() => {
    const isResumed = activeJourney && isSameJourney(activeJourney, journey) && !hasExpired(activeJourney, Date.now());
    return createProgress(isResumed ? activeJourney.offsetM : 0);
  });
  const [watchState, setWatchState] = useState<'active' | 'failed' | 'ended'>('active');
  const isFinished = watchState === 'ended' || getPhase(route, progress.offsetM) === 'arrived';
  const isWatching = watchState === 'active' && !isFinished;

  function handleFix(fix: PositionFix) {
    const nowMs = Date.now();
    setProgress((current) => applyFix(route, current, fix, nowMs));
  }

  usePositionWatch(isWatching, handleFix, () => setWatchState('failed'));
  useEffect(() => (isWatching ? keepScreenAwake() : undefined), [isWatching, keepScreenAwake]);

  const checkpointIndex = Math.floor(progress.offsetM / SAVE_INTERVAL_M);
  const storeProgress = useEffectEvent(() => (isFinished ? clearJourney() : saveJourney(journey, progress.offsetM)));
  useEffect(() => storeProgress(), [checkpointIndex, isFinished]);

  return {
    progress,
    hasWatchFailed: watchState === 'failed',
    restartWatch: () => setWatchState('active'),
    endJourney() {
      // The screen stays mounted while it slides away, and a fix in that time must not store the journey again.
      setWatchState('ended');
      clearJourney();
    },
  };
}
