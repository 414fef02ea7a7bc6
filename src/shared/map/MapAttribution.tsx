import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../ui/Text';

interface MapAttributionProps {
  attributions: string[];
  isInteractive: boolean;
}

/** Shows the region's first credit, and all of them after a press. */
export function MapAttribution({ attributions, isInteractive }: MapAttributionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const credits = (
    <View className="gap-1 rounded-badge bg-background/90 px-1.5">
      {attributions.slice(0, isExpanded ? undefined : 1).map((attribution) => (
        <Text key={attribution} variant="caption" numberOfLines={isExpanded ? undefined : 1} className="text-right">
          {attribution}
        </Text>
      ))}
    </View>
  );
  if (!isInteractive || attributions.length < 2) return <View className="max-w-full p-1">{credits}</View>;
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      hitSlop={10}
      onPress={() => setIsExpanded(!isExpanded)}
      className="max-w-full p-1 active:opacity-70"
    >
      {credits}
    </Pressable>
  );
}
