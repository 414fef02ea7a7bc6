import { useMemo, useState } from 'react';

import { clearLiveFlags, isRide } from '../legs';
import type { JourneyOption, JourneyRequest } from '../types';
import { useJourneyOptions } from '../useJourneyOptions';

/** Follows `chosenOption` through refreshed results. Once they leave it out, it keeps its last known times. */
export function useCurrentOption(request: JourneyRequest, chosenOption: JourneyOption) {
  const options = useJourneyOptions(request).data;
  const listedOption = options?.find(({ id }) => id === chosenOption.id);
  const [lastOption, setLastOption] = useState(chosenOption);
  if (listedOption && listedOption !== lastOption) setLastOption(listedOption);

  const isWithdrawn = options !== undefined && !listedOption && lastOption.legs.some(isRide);
  const option = useMemo(() => (isWithdrawn ? clearLiveFlags(lastOption) : lastOption), [isWithdrawn, lastOption]);
  return { option, isWithdrawn };
}
