import { Pressable, View } from 'react-native';

import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { joinSpokenParts } from '@/shared/text/join-parts';
import { DividedList, Text } from '@/shared/ui';

import { ManeuverIcon } from '../ManeuverIcon';
import type { Step } from '../types';

/** Shorter distances round to "0 m". */
const MIN_SHOWN_DISTANCE_M = 5;

export function StepList({ steps, onStepPress }: { steps: Step[]; onStepPress(step: Step): void }) {
  return (
    <DividedList>
      {steps.map((step, index) => {
        const hasDistance = step.distanceM >= MIN_SHOWN_DISTANCE_M;
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={joinSpokenParts(step.instruction, hasDistance && formatSpokenDistance(step.distanceM))}
            accessibilityHint="Shows this step on the map"
            onPress={() => onStepPress(step)}
            className="min-h-11 flex-row items-center gap-2.5 py-2 active:opacity-60"
          >
            <ManeuverIcon
              maneuver={step.maneuver}
              size={20}
              color={step.maneuver === 'dismount' ? 'warning' : 'foreground'}
            />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="supporting" color="foreground" className="min-w-[8rem] flex-1">
                {step.instruction}
              </Text>
              {hasDistance && <Text variant="supporting">{formatDistance(step.distanceM)}</Text>}
            </View>
          </Pressable>
        );
      })}
    </DividedList>
  );
}
