import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { joinSpokenParts } from '@/shared/text/join-parts';
import { useTheme } from '@/shared/theme/ThemeScope';
import { Text } from '@/shared/ui';

import { getLegColor } from '../journey-overlay';
import type { TimelineEntry } from './timeline';

const RAIL_WIDTH = 5;

function Rail({ entry: { leg, waitMinutes } }: { entry: TimelineEntry }) {
  const { colors } = useTheme();
  const isLast = !leg && waitMinutes === undefined;
  return (
    <View className="w-4 items-center pt-[0.1875rem]">
      <View
        className={`z-10 h-4 w-4 rounded-full border-[3px] border-foreground ${isLast ? 'bg-foreground' : 'bg-surface'}`}
      />
      {!isLast && (
        <View className="-mb-[0.25rem] -mt-px flex-1" style={{ width: RAIL_WIDTH }}>
          {leg && leg.mode !== 'walk' ? (
            <View className="flex-1" style={{ backgroundColor: getLegColor(leg, colors) }} />
          ) : (
            <Svg width={RAIL_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
              <Line
                x1="50%"
                x2="50%"
                y1={6}
                y2="100%"
                stroke={colors.outline}
                strokeWidth={3.5}
                strokeLinecap="round"
                strokeDasharray="0.1 7"
              />
            </Svg>
          )}
        </View>
      )}
    </View>
  );
}

export function TimelineRow({ entry, children }: { entry: TimelineEntry; children: ReactNode }) {
  const { time, scheduledTime, isLive, placeName } = entry;
  return (
    <View className="flex-row gap-3">
      <View aria-hidden>
        <Text variant="mono" color={isLive ? 'success' : 'foreground'}>
          {time}
        </Text>
        {scheduledTime ? (
          <Text variant="mono" color="foreground-secondary" className="line-through">
            {scheduledTime}
          </Text>
        ) : null}
      </View>
      <Rail entry={entry} />
      <View className="flex-1 pb-3">
        <View
          accessible
          role="group"
          aria-label={joinSpokenParts(
            time,
            placeName,
            isLive && 'live',
            scheduledTime && `timetabled for ${scheduledTime}`,
          )}
        >
          <Text variant="strong">{placeName}</Text>
        </View>
        {children}
      </View>
    </View>
  );
}
