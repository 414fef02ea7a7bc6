import { View } from 'react-native';

import { getLegRoute, ManeuverIcon } from '@/features/planner';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import { DarkCard, Icon, LiveLabel, RouteBadge, Text } from '@/shared/ui';

import type { Guidance } from './guidance/guidance';
import type { RideDeparture } from './guidance/ride-departure';

const SYMBOL_SIZE = 38;
/** A longer instruction would take three lines at the full size, and hide the map. */
const MAX_FULL_SIZE_INSTRUCTION_LENGTH = 32;

function DepartureLine({ departure, hasTime }: { departure: RideDeparture; hasTime: boolean }) {
  const { leg, description, status, timeText, statusText } = departure;
  const text = joinParts(hasTime && timeText, statusText);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View className="shrink flex-row items-center gap-2">
        <RouteBadge {...getLegRoute(leg)} />
        <Text variant="supporting" color="foreground" className="shrink">
          {description}
        </Text>
      </View>
      {status === 'live' ? (
        <LiveLabel text={text} />
      ) : (
        <Text variant="supportingStrong" color={status === 'cancelled' ? 'error' : 'foreground-secondary'}>
          {text}
        </Text>
      )}
    </View>
  );
}

export function GuidanceCard({ guidance }: { guidance: Guidance }) {
  const { label, symbol, figure, spokenFigure, instruction, stopLabel, detail, departure, alert } = guidance;
  const isFigureDepartureTime = figure === departure?.timeText;
  const isStruck = isFigureDepartureTime && departure.status === 'cancelled';
  return (
    <DarkCard>
      <View
        accessible
        role={alert === 'offRoute' ? 'alert' : 'group'}
        aria-label={joinSpokenParts(instruction, stopLabel, spokenFigure, detail, departure?.spokenLabel, label)}
        className="-my-1 gap-1.5"
      >
        <Text variant="label" color={alert ? 'warning' : 'accent'}>
          {label}
        </Text>
        <View className="flex-row items-center gap-4">
          {'icon' in symbol ? (
            <Icon name={symbol.icon} size={SYMBOL_SIZE} color={alert && 'warning'} />
          ) : (
            <ManeuverIcon maneuver={symbol.maneuver} size={SYMBOL_SIZE} />
          )}
          <View className="flex-1">
            <Text variant="display" className={isStruck ? 'line-through' : undefined}>
              {figure}
            </Text>
            <Text variant={instruction.length > MAX_FULL_SIZE_INSTRUCTION_LENGTH ? 'compactTitle' : 'title'}>
              {instruction}
            </Text>
            {stopLabel ? <Text color="foreground-secondary">{stopLabel}</Text> : null}
          </View>
        </View>
        {detail || departure ? (
          <View className="mt-2 border-t border-outline-variant pt-3">
            {departure ? (
              <DepartureLine departure={departure} hasTime={!isFigureDepartureTime} />
            ) : (
              <Text
                variant={alert === 'alighting' ? 'supportingStrong' : 'supporting'}
                color={alert === 'alighting' ? 'warning' : undefined}
              >
                {detail}
              </Text>
            )}
          </View>
        ) : null}
      </View>
    </DarkCard>
  );
}
