import { View } from 'react-native';

import { formatRideName, isRide, ManeuverIcon, type Leg, type Step } from '@/features/planner';
import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import { DividedList, Section, Sheet, Text } from '@/shared/ui';

import { IMMINENT_DISTANCE_M, listUpcomingSteps, listUpcomingStops } from './guidance/guidance';
import type { JourneyState } from './progress/journey-state';
import type { TrackedLeg } from './progress/tracked-route';

interface StepRow {
  text: string;
  offsetM: number;
  /** Absent for an intermediate stop. */
  maneuver?: Step['maneuver'];
}

function formatLegTitle(leg: Leg): string {
  if (isRide(leg)) return formatRideName(leg);
  return leg.mode === 'cycle' ? 'Cycle' : 'Walk';
}

function listRows(trackedLeg: TrackedLeg, offsetM: number): StepRow[] {
  const stepRows = listUpcomingSteps(trackedLeg, offsetM).map((step) => ({
    maneuver: step.maneuver,
    text: step.instruction,
    offsetM: step.offsetM,
  }));
  const stopRows = listUpcomingStops(trackedLeg, offsetM).map((stop) => ({ text: stop.name, offsetM: stop.offsetM }));
  return [...stepRows, ...stopRows].sort((first, second) => first.offsetM - second.offsetM);
}

function Row({ row: { text, maneuver }, distanceM }: { row: StepRow; distanceM: number }) {
  const hasDistance = distanceM >= IMMINENT_DISTANCE_M;
  return (
    <View
      accessible
      role="group"
      aria-label={joinSpokenParts(text, hasDistance ? `in ${formatSpokenDistance(distanceM)}` : 'now')}
      className="flex-row items-center gap-3 py-2.5"
    >
      <View className="w-5 items-center">
        {maneuver ? (
          <ManeuverIcon maneuver={maneuver} size={20} />
        ) : (
          <View className="h-1.5 w-1.5 rounded-full bg-outline" />
        )}
      </View>
      <Text variant={maneuver ? 'body' : 'supporting'} className="flex-1">
        {text}
      </Text>
      <Text variant="supporting">{hasDistance ? formatDistance(distanceM) : 'Now'}</Text>
    </View>
  );
}

/** The turns and stops that are still to come, each with its distance from the traveller. */
export function StepsSheet({ state, onClose }: { state: JourneyState; onClose(): void }) {
  const { route, progress, forecast } = state;
  return (
    <Sheet isOpen title="Still to come" maxHeightFraction={0.75} onClose={onClose}>
      {route.legs.slice(forecast.currentLeg.index).map((trackedLeg) => (
        <Section
          key={trackedLeg.index}
          title={joinParts(formatLegTitle(trackedLeg.leg), trackedLeg === forecast.currentLeg && 'This leg')}
        >
          <DividedList>
            {listRows(trackedLeg, progress.offsetM).map((row, index) => (
              <Row key={index} row={row} distanceM={row.offsetM - progress.offsetM} />
            ))}
          </DividedList>
        </Section>
      ))}
    </Sheet>
  );
}
