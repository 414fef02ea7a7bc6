import { useEffect } from 'react';
import { View } from 'react-native';

import { formatDistance } from '@/shared/geo/format-distance';
import { joinParts } from '@/shared/text/join-parts';
import { formatTime } from '@/shared/time/format-time';
import { Icon, playSuccessHaptic, Text, useAnnouncement } from '@/shared/ui';

interface ArrivalSummaryProps {
  destination: string;
  arrivalMs: number;
  distanceM: number;
}

export function ArrivalSummary({ destination, arrivalMs, distanceM }: ArrivalSummaryProps) {
  useAnnouncement(`You've arrived at ${destination}`);
  useEffect(() => playSuccessHaptic(), []);
  return (
    <View className="items-center gap-1 pt-1">
      <View className="mb-1.5 h-14 w-14 items-center justify-center rounded-full bg-success/15">
        <Icon name="checkmark" size={30} color="success" />
      </View>
      <Text variant="tabTitle" role="heading" className="text-center">
        {"You've arrived"}
      </Text>
      <Text variant="strong" className="text-center">
        {destination}
      </Text>
      <Text variant="supporting" className="text-center">
        {joinParts(formatTime(arrivalMs), `${formatDistance(distanceM)} travelled`)}
      </Text>
    </View>
  );
}
