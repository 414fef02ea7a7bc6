import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { openTab, useAppNavigation, type JourneyParams, type ScreenProps } from '@/navigation/routes';
import { Button, IconButton } from '@/shared/ui';

import { useActiveJourney } from './active-journey';
import { ArrivalSummary } from './ArrivalSummary';
import { describeGuidance } from './guidance/guidance';
import { buildReplan } from './guidance/replan-request';
import { GuidanceCard } from './GuidanceCard';
import { hasNotices, JourneyNotices } from './JourneyNotices';
import { JourneySummary } from './JourneySummary';
import { LegProgressBar } from './LegProgressBar';
import { needsReplan } from './progress/journey-state';
import { StepsSheet } from './StepsSheet';
import { TrackingLayout } from './TrackingLayout';
import { TrackingMap } from './TrackingMap';
import { TrackingUnavailable } from './TrackingUnavailable';
import { useJourneyAlerts } from './useJourneyAlerts';
import { useJourneyState } from './useJourneyState';
import { useLocationAccess } from './useLocationAccess';

export function TrackingScreen({ route: { params: journey } }: ScreenProps<'Tracking'>) {
  const { access, requestAccess } = useLocationAccess();
  const { isLoaded } = useActiveJourney();

  // Both reads take a few milliseconds, unless the system's permission prompt is covering the screen.
  if (!access || !isLoaded) return <View className="flex-1 bg-background" />;
  if (access !== 'granted')
    return <TrackingUnavailable reason={access} destination={journey.request.to.label} onRetry={requestAccess} />;
  return <TrackedJourney journey={journey} />;
}

function TrackedJourney({ journey }: { journey: JourneyParams }) {
  const navigation = useAppNavigation();
  const { state, hasWatchFailed, restartWatch, endJourney } = useJourneyState(journey);
  const [isStepsSheetOpen, setIsStepsSheetOpen] = useState(false);
  const { route, progress, forecast } = state;
  const destination = journey.request.to.label;
  const guidance = describeGuidance(state);
  useJourneyAlerts(guidance, forecast.disruption);

  if (hasWatchFailed)
    return <TrackingUnavailable reason="watchFailed" destination={destination} onRetry={restartWatch} />;

  const renderMap: ComponentProps<typeof TrackingLayout>['renderMap'] = (padding) => (
    <TrackingMap option={journey.option} state={state} padding={padding} />
  );
  if (!guidance) {
    return (
      <TrackingLayout
        renderMap={renderMap}
        notices={<ArrivalSummary destination={destination} arrivalMs={forecast.arrivalMs} distanceM={route.lengthM} />}
      >
        <Button label="Done" onPress={() => openTab(navigation, 'Map')} />
      </TrackingLayout>
    );
  }

  function handleEnd() {
    endJourney();
    navigation.goBack();
  }

  const replan = buildReplan(journey.request, state);
  return (
    <TrackingLayout
      renderMap={renderMap}
      card={<GuidanceCard guidance={guidance} />}
      notices={
        hasNotices(state) && (
          <JourneyNotices
            state={state}
            replanLabel={replan.label}
            onReplan={() => navigation.replace('Results', { request: replan.request })}
          />
        )
      }
    >
      <LegProgressBar route={route} offsetM={progress.offsetM} />
      <View className="flex-row items-center gap-2">
        <JourneySummary state={state} />
        <IconButton
          icon="list"
          label="Steps still to come"
          variant="filled"
          onPress={() => setIsStepsSheetOpen(true)}
        />
        <Button
          label="End"
          variant={needsReplan(state) ? 'secondary' : 'primary'}
          className="min-w-20"
          onPress={handleEnd}
        />
      </View>
      {isStepsSheetOpen && <StepsSheet state={state} onClose={() => setIsStepsSheetOpen(false)} />}
    </TrackingLayout>
  );
}
