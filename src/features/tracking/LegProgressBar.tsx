import { View } from 'react-native';

import { getLegColor } from '@/features/planner';
import { useTheme } from '@/shared/theme/ThemeScope';

import { getCompletedFraction, type TrackedRoute } from './progress/tracked-route';

/** One bar for each leg. Widths follow the square root of the length, so that a short walk stays visible. */
export function LegProgressBar({ route, offsetM }: { route: TrackedRoute; offsetM: number }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Journey progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * getCompletedFraction({ startOffsetM: 0, endOffsetM: route.lengthM }, offsetM))}
      className="flex-row gap-1"
    >
      {route.legs.map((trackedLeg) => (
        <View
          key={trackedLeg.index}
          className="h-1.5 min-w-3 overflow-hidden rounded-full bg-outline-variant"
          style={{ flexGrow: Math.sqrt(trackedLeg.endOffsetM - trackedLeg.startOffsetM) }}
        >
          <View
            className="absolute inset-y-0 left-0"
            style={{
              width: `${100 * getCompletedFraction(trackedLeg, offsetM)}%`,
              backgroundColor: getLegColor(trackedLeg.leg, colors),
            }}
          />
        </View>
      ))}
    </View>
  );
}
