import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { LocationFailureBanner, PlaceShortcuts } from '@/features/places';
import type { ScreenProps, TabRootParams } from '@/navigation/routes';
import { useRegion } from '@/shared/platform/PlatformProvider';
import { useNow } from '@/shared/time/useNow';
import { Button, Chip, ChipGroup, FieldError, Screen, SegmentedControl, TabHeader, Text } from '@/shared/ui';

import { CYCLE_PROFILE_OPTIONS, CYCLE_PROFILES } from '../cycle/cycle-profiles';
import { formatTimeChoice } from '../request-text';
import { EndpointsCard } from './EndpointsCard';
import { TimeSheet } from './TimeSheet';
import { usePlanForm } from './usePlanForm';

const MODES = [
  { value: 'transit', label: 'Public transport', icon: 'bus-outline' },
  { value: 'cycle', label: 'Cycle', icon: 'bicycle' },
] as const;

export function PlanScreen({ route }: ScreenProps<'Plan'>) {
  const region = useRegion();
  const nowMs = useNow();
  const form = usePlanForm();
  const { endpoints, preferences, problem, updatePreferences } = form;
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  const applyParams = useEffectEvent(({ from, to, shouldSubmit }: NonNullable<TabRootParams['Plan']>) => {
    if (shouldSubmit) void form.submitForNow({ from: from ?? 'currentLocation', to });
    else form.updateEndpoints({ ...(from && { from }), ...(to && { to }) });
  });
  useEffect(() => {
    // Waits for the stored preferences, so that a step-free traveller's first search is step-free.
    if (route.params && form.isLoaded) applyParams(route.params);
  }, [route.params, form.isLoaded]);

  const isTransit = preferences.mode === 'transit';
  const isSlowPace = preferences.walkingPace === 'slow';
  return (
    <Screen>
      <TabHeader title="Plan a journey" subtitle={`By bus, train or bike, across ${region.name}.`} />
      <SegmentedControl
        label="Travel by"
        options={MODES}
        value={preferences.mode}
        onChange={(mode) => updatePreferences({ mode })}
      />
      <EndpointsCard
        endpoints={endpoints}
        onChoose={form.chooseEndpoint}
        onSwap={() => form.updateEndpoints({ from: endpoints.to, to: endpoints.from })}
      />
      {problem.locationFailure && <LocationFailureBanner failure={problem.locationFailure} />}
      {problem.message ? <FieldError message={problem.message} /> : null}
      {isTransit ? (
        <View className="flex-row flex-wrap gap-x-1.5 gap-y-0.5">
          <Chip
            icon="time-outline"
            trailingIcon="chevron-down"
            label={formatTimeChoice(form.time ?? {}, nowMs)}
            onPress={() => setIsTimeSheetOpen(true)}
          />
          <Chip
            role="checkbox"
            icon="accessibility-outline"
            label="Step-free"
            isSelected={preferences.stepFree}
            onPress={() => updatePreferences({ stepFree: !preferences.stepFree })}
          />
          <Chip
            role="checkbox"
            icon="walk-outline"
            label="Slower"
            accessibilityLabel="Slower walking pace"
            isSelected={isSlowPace}
            onPress={() => updatePreferences({ walkingPace: isSlowPace ? 'normal' : 'slow' })}
          />
        </View>
      ) : (
        <View className="gap-1">
          <ChipGroup
            label="Kind of route"
            options={CYCLE_PROFILE_OPTIONS}
            value={preferences.cycleProfile}
            onChange={(cycleProfile) => updatePreferences({ cycleProfile })}
          />
          <Text variant="supporting">{CYCLE_PROFILES[preferences.cycleProfile].description}</Text>
        </View>
      )}
      <Button
        label={isTransit ? 'Find journeys' : 'Find routes'}
        isLoading={form.isLocating}
        onPress={() => form.submitForm()}
      />
      <PlaceShortcuts onChoose={(to) => form.submitForm({ to })} />
      {isTimeSheetOpen && (
        <TimeSheet value={form.time} onChange={form.updateTime} onClose={() => setIsTimeSheetOpen(false)} />
      )}
    </Screen>
  );
}
