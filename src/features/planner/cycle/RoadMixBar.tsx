import { View } from 'react-native';

import { Text } from '@/shared/ui';

import type { JourneyOption } from '../types';
import { formatSpokenRoadMix, listRoadShares, type RoadClass } from './cycle-profiles';

const CLASS_NAMES: Record<RoadClass, string> = {
  trafficFree: 'bg-success',
  quiet: 'bg-success-muted',
  busy: 'bg-accent',
};

export function RoadMixBar({ option }: { option: JourneyOption }) {
  const shares = listRoadShares(option).filter(({ percent }) => percent > 0);
  if (shares.length === 0) return null;
  return (
    <View accessible role="img" aria-label={formatSpokenRoadMix(option)} className="gap-2">
      <View className="h-2.5 flex-row gap-[3px]">
        {shares.map(({ roadClass, percent }) => (
          <View
            key={roadClass}
            className={`min-w-2.5 rounded-full ${CLASS_NAMES[roadClass]}`}
            style={{ flex: percent }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {shares.map(({ roadClass, label, percent }) => (
          <View key={roadClass} className="flex-row items-center gap-1">
            <View className={`h-2 w-2 rounded-full ${CLASS_NAMES[roadClass]}`} />
            <Text variant="supporting">{`${label} ${percent}%`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
