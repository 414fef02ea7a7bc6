import { Fragment } from 'react';
import { View } from 'react-native';

import { joinParts } from '@/shared/text/join-parts';
import { Card, DurationMeasure, Icon, LiveLabel, RouteBadge, Text } from '@/shared/ui';

import { getLegRoute, getShownLegMinutes, isRide } from '../legs';
import {
  formatOptionSummary,
  formatSpokenOption,
  formatTimeRange,
  getBoarding,
  isAccessUnconfirmed,
} from '../option-text';
import type { JourneyOption } from '../types';
import { UnconfirmedAccessLabel } from '../UnconfirmedAccessLabel';

function LegStrip({ option }: { option: JourneyOption }) {
  return (
    <View className="min-h-7 flex-row flex-wrap items-center gap-1">
      {option.legs.map((leg, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="chevron-forward" size={12} color="foreground-secondary" />}
          {isRide(leg) ? (
            <View className="shrink flex-row items-center gap-1.5">
              <RouteBadge {...getLegRoute(leg)} />
              {/* A train has no number, so its destination identifies it. */}
              {!leg.routeNumber && (
                <Text variant="supporting" numberOfLines={1} className="shrink">
                  {leg.headsign}
                </Text>
              )}
            </View>
          ) : (
            <View className="flex-row items-center">
              <Icon name="walk" size={17} color="foreground-secondary" />
              <Text variant="supporting">{getShownLegMinutes(leg, option)}</Text>
            </View>
          )}
        </Fragment>
      ))}
    </View>
  );
}

interface TransitOptionCardProps {
  option: JourneyOption;
  /** The day and the tag, where they apply. */
  labels: (string | undefined)[];
  nowMs: number;
  isSelected?: boolean;
  onPress(): void;
}

export function TransitOptionCard({ option, labels, nowMs, isSelected, onPress }: TransitOptionCardProps) {
  const boarding = getBoarding(option, nowMs);
  const eyebrow = joinParts(...labels);
  return (
    <Card
      className="gap-2"
      accessibilityLabel={formatSpokenOption(option, labels, nowMs)}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View>
        {eyebrow ? (
          <Text variant="label" color="accent">
            {eyebrow}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="figure">{formatTimeRange(option)}</Text>
          <DurationMeasure minutes={option.durationMin} />
        </View>
      </View>
      <LegStrip option={option} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0.5">
        {boarding.isLive ? (
          <LiveLabel text={boarding.text} />
        ) : (
          <Text variant="supporting" color="foreground" className="shrink">
            {boarding.text}
          </Text>
        )}
        <Text variant="supporting" className="shrink">
          {formatOptionSummary(option)}
        </Text>
      </View>
      {isAccessUnconfirmed(option) && <UnconfirmedAccessLabel />}
    </Card>
  );
}
