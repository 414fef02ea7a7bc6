import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import type { PinKind } from '@/shared/map/map-types';
import { PIN_COLOR_TOKENS } from '@/shared/map/pin-appearance';
import { joinSpokenParts } from '@/shared/text/join-parts';
import { Icon, ListRow, Text } from '@/shared/ui';

import { LAYERS } from './pin-presentation';

interface PinRowProps {
  kind: PinKind;
  title: string;
  subtitle: string | undefined;
  distanceM: number;
  isSelected?: boolean;
  onPress(): void;
}

export function PinRow({ kind, title, subtitle, distanceM, isSelected, onPress }: PinRowProps) {
  return (
    <ListRow
      icon={LAYERS[kind].icon}
      iconColor={PIN_COLOR_TOKENS[kind]}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={joinSpokenParts(title, subtitle, isSelected ? 'selected' : formatSpokenDistance(distanceM))}
      trailing={
        isSelected ? (
          <Icon name="checkmark-circle" size={24} color="accent" />
        ) : (
          <Text variant="supporting">{formatDistance(distanceM)}</Text>
        )
      }
      onPress={onPress}
    />
  );
}
