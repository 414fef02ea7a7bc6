import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getDistanceMeasure } from '@/shared/geo/format-distance';
import { DurationMeasure, Measure, Text } from '@/shared/ui';

import type { JourneyOption } from '../types';
import { formatSpokenFigures, getCycleDistanceM } from './cycle-profiles';

function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="grow">
      <Text variant="label">{label}</Text>
      {children}
    </View>
  );
}

/** Time, distance and climb. Climb is left out where the region has no elevation data. */
export function CycleFigures({ option, variant }: { option: JourneyOption; variant: 'figure' | 'display' }) {
  return (
    <View
      accessible
      role="group"
      aria-label={formatSpokenFigures(option)}
      className="flex-row flex-wrap gap-x-4 gap-y-1"
    >
      <Figure label="Time">
        <DurationMeasure minutes={option.durationMin} variant={variant} />
      </Figure>
      <Figure label="Distance">
        <Measure {...getDistanceMeasure(getCycleDistanceM(option))} variant={variant} />
      </Figure>
      {option.climbM !== undefined && (
        <Figure label="Climb">
          <Measure value={option.climbM} unit="m" variant={variant} />
        </Figure>
      )}
    </View>
  );
}
