import { useMemo } from 'react';
import { z } from 'zod';

import { defineStoredValue } from '@/shared/storage/stored-value';
import { useStoredValue } from '@/shared/storage/useStoredValue';

import { useStops } from './useStops';

const STARRED_STOP_IDS = defineStoredValue({ key: 'starred-stops', version: 1, schema: z.array(z.string()) });
const NO_STOP_IDS: string[] = [];

export function useStarredStops() {
  const { value: starredStopIds, updateValue } = useStoredValue(STARRED_STOP_IDS, NO_STOP_IDS);
  const { data: catalogue } = useStops();
  // A stop that an import removes is hidden but stays starred, since a closed stop often returns.
  const starredStops = useMemo(
    () => starredStopIds.flatMap((stopId) => catalogue?.stopsById.get(stopId) ?? []),
    [starredStopIds, catalogue],
  );

  function toggleStar(stopId: string) {
    return updateValue((stopIds) =>
      stopIds.includes(stopId) ? stopIds.filter((id) => id !== stopId) : [...stopIds, stopId],
    );
  }

  return { starredStopIds, starredStops, toggleStar };
}
