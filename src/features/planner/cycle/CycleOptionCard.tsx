import { View } from 'react-native';

import { joinSpokenParts } from '@/shared/text/join-parts';
import { Card, Icon, Text } from '@/shared/ui';

import type { JourneyOption } from '../types';
import { formatRouteNote, formatProfileNames, formatSpokenFigures, formatSpokenRoadMix } from './cycle-profiles';
import { CycleFigures } from './CycleFigures';
import { RoadMixBar } from './RoadMixBar';

interface CycleOptionCardProps {
  option: JourneyOption;
  options: JourneyOption[];
  onPress(): void;
}

export function CycleOptionCard({ option, options, onPress }: CycleOptionCardProps) {
  const title = formatProfileNames(option);
  const note = formatRouteNote(option, options);
  return (
    <Card
      className="gap-3"
      accessibilityLabel={joinSpokenParts(title, formatSpokenFigures(option), formatSpokenRoadMix(option), note)}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Text variant="title">{title}</Text>
          <Text variant="supporting">{note}</Text>
        </View>
        <Icon name="chevron-forward" size={16} color="foreground-secondary" />
      </View>
      <CycleFigures option={option} variant="figure" />
      <RoadMixBar option={option} />
    </Card>
  );
}
