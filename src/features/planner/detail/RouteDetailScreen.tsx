import { useState } from 'react';
import { View } from 'react-native';

import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { formatDistance } from '@/shared/geo/format-distance';
import { joinParts } from '@/shared/text/join-parts';
import { formatDuration } from '@/shared/time/format-time';
import { useNow } from '@/shared/time/useNow';
import { Banner, Button, DurationMeasure, MapPanelLayout, Text } from '@/shared/ui';

import { formatProfileNames, getCycleDistanceM } from '../cycle/cycle-profiles';
import { JourneyMap } from '../JourneyMap';
import { getShownLegMinutes, isRide } from '../legs';
import { formatOptionDay, formatOptionSummary, formatTimeRange } from '../option-text';
import type { JourneyOption, Step } from '../types';
import { RideDetails, StreetLegDetails } from './LegDetails';
import { buildTimeline, type TimelineEntry } from './timeline';
import { TimelineRow } from './TimelineRow';
import { useCurrentOption } from './useCurrentOption';

function formatCycleSummary(option: JourneyOption): string {
  return joinParts(
    formatProfileNames(option),
    formatDistance(getCycleDistanceM(option)),
    option.climbM !== undefined && `${option.climbM}\u00A0m climb`,
  );
}

export function RouteDetailScreen({ route }: ScreenProps<'RouteDetail'>) {
  const { request, option: chosenOption } = route.params;
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const [shownStep, setShownStep] = useState<Step>();
  const { option, isWithdrawn } = useCurrentOption(request, chosenOption);

  function renderDetails({ leg, waitMinutes }: TimelineEntry) {
    if (waitMinutes !== undefined)
      return <Text variant="supporting">{joinParts('Change here', `${formatDuration(waitMinutes)} wait`)}</Text>;
    if (!leg) return null;
    const minutes = getShownLegMinutes(leg, option);
    if (isRide(leg)) return <RideDetails leg={leg} minutes={minutes} />;
    return (
      <StreetLegDetails
        leg={leg}
        minutes={minutes}
        isInitiallyExpanded={option.legs.length === 1}
        onStepPress={setShownStep}
      />
    );
  }

  return (
    <MapPanelLayout
      renderMap={(padding) => <JourneyMap request={request} option={option} padding={padding} shownStep={shownStep} />}
      headerTrailing={shownStep && <Button isFloating label="Whole route" onPress={() => setShownStep(undefined)} />}
      footer={
        <Button icon="navigate" label="Start" onPress={() => navigation.navigate('Tracking', { option, request })} />
      }
    >
      <View className="pb-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title" role="heading">
            {formatTimeRange(option)}
          </Text>
          <DurationMeasure minutes={option.durationMin} />
        </View>
        <Text variant="supporting">
          {request.mode === 'cycle'
            ? formatCycleSummary(option)
            : joinParts(formatOptionDay(option, nowMs, nowMs), formatOptionSummary(option))}
        </Text>
      </View>
      {isWithdrawn && (
        <Banner
          isAnnounced
          message="We no longer suggest this journey. It may have left, or be delayed or cancelled."
          action={{ label: 'See others', onPress: () => navigation.goBack() }}
        />
      )}
      <View>
        {buildTimeline(option.legs).map((entry, index) => (
          <TimelineRow key={index} entry={entry}>
            {renderDetails(entry)}
          </TimelineRow>
        ))}
      </View>
    </MapPanelLayout>
  );
}
