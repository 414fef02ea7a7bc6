import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openTab, useAppNavigation } from '@/navigation/routes';
import { getErrorMessage, isClientError } from '@/shared/api/api-error';
import { Card, DeferredMount, QueryView, Skeleton, SkeletonBlock, StateCard } from '@/shared/ui';

import type { JourneyOption, JourneyRequest } from '../types';
import type { JourneyOptionsQuery } from '../useJourneyOptions';

const PROBLEM_MESSAGES = {
  no_street_nearby: "There's no street or path near one of those points. Choose a point closer to a road.",
  no_route_found: "We couldn't find a way to cycle between those points. Try a point on a nearby street.",
};

function OptionsSkeleton() {
  return (
    <Skeleton label="Finding journeys">
      <View className="gap-3">
        {[0, 1, 2, 3].map((index) => (
          <Card key={index} className="gap-3.5">
            <View className="flex-row justify-between">
              <SkeletonBlock className="h-6 w-36 rounded-full" />
              <SkeletonBlock className="h-6 w-14 rounded-full" />
            </View>
            <View className="flex-row gap-2">
              <SkeletonBlock className="h-7 w-7 rounded-badge" />
              <SkeletonBlock className="h-7 w-11 rounded-badge" />
              <SkeletonBlock className="h-7 w-7 rounded-badge" />
            </View>
            <SkeletonBlock className="h-3 w-3/5 rounded-full" />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

interface OptionStatesProps {
  query: JourneyOptionsQuery;
  request: JourneyRequest;
  children(options: JourneyOption[]): ReactNode;
}

/** Renders `children` when there are options, and otherwise the loading, offline, refused, failed or empty state. */
export function OptionStates({ query, request, children }: OptionStatesProps) {
  const navigation = useAppNavigation();
  const editAction = { label: 'Change journey', onPress: () => openTab(navigation, 'Plan') };
  const refusal = {
    title: "We can't plan that journey",
    message: getErrorMessage(query.error, PROBLEM_MESSAGES),
    action: editAction,
  };
  const emptyMessage = request.stepFree
    ? 'We found no step-free way between these places. Community transport may be able to help.'
    : 'No bus or train links these places around that time. Try another time, or a nearby stop.';

  return (
    <QueryView
      query={query}
      skeleton={<OptionsSkeleton />}
      failed={isClientError(query.error) ? refusal : undefined}
      offline={{
        message: 'Timetables still work without a signal.',
        action: { label: 'Open timetables', onPress: () => openTab(navigation, 'Timetables') },
      }}
    >
      {(options) =>
        options.length > 0 ? (
          <DeferredMount fallback={<OptionsSkeleton />}>{children(options)}</DeferredMount>
        ) : (
          <StateCard
            icon="trail-sign-outline"
            title="No journeys found"
            message={emptyMessage}
            action={editAction}
            secondaryAction={{
              label: 'See community transport',
              onPress: () => navigation.navigate('CommunityTransport'),
            }}
          />
        )
      }
    </QueryView>
  );
}
