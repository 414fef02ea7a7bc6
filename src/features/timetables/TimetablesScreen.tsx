import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  StopBoards,
  toTripParams,
  useRefreshLiveData,
  useTimetables,
  type RouteTimetable,
} from '@/features/departures';
import { useStarredStops, useStops, type Stop } from '@/features/stops';
import { useAppNavigation } from '@/navigation/routes';
import { useIsOnline } from '@/shared/api/useIsOnline';
import { SCREEN_MARGIN } from '@/shared/theme/metrics';
import {
  RefreshButton,
  Screen,
  SearchField,
  Section,
  StaleBanner,
  StateCard,
  TabHeader,
  UpdatedStamp,
  useRefreshControl,
} from '@/shared/ui';

import { SearchResultRow } from './SearchResultRow';
import { TimetableQueryView } from './TimetableQueryView';
import { useTimetableSearch } from './useTimetableSearch';

export function TimetablesScreen() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = useTimetables();
  const stopsQuery = useStops();
  const { starredStops } = useStarredStops();
  const refreshLiveData = useRefreshLiveData();
  const [searchText, setSearchText] = useState('');
  const items = useTimetableSearch(query.data?.routes, searchText);
  const isSearching = searchText.trim() !== '';

  const refresh = () => Promise.all([query.refetch(), stopsQuery.refetch(), refreshLiveData()]);
  const { refreshControl } = useRefreshControl(refresh);
  const openStop = useCallback((stop: Stop) => navigation.navigate('StopTimetable', { stopId: stop.id }), [navigation]);
  const openRoute = useCallback(
    (route: RouteTimetable) => navigation.navigate('RouteTimetable', { routeId: route.id }),
    [navigation],
  );

  const header = (
    <View className="gap-3 pt-1">
      <TabHeader
        title="Timetables"
        subtitle="Every route, even without a signal."
        trailing={<RefreshButton onRefresh={refresh} />}
      />
      <SearchField label="Route number or stop name" value={searchText} onChangeText={setSearchText} />
      <UpdatedStamp updatedAtMs={query.updatedAtMs} />
      {query.data && <StaleBanner query={query} contentName="timetables" />}
      {starredStops.length > 0 && !isSearching && (
        <Section title="Starred">
          <StopBoards
            hasFallbackBanner={isOnline && !query.error}
            stops={starredStops}
            onStopPress={openStop}
            onDeparturePress={(departure) => navigation.navigate('Trip', toTripParams(departure))}
          />
        </Section>
      )}
    </View>
  );
  const emptyState = (
    <View className="pt-3">
      <TimetableQueryView query={query}>
        {() =>
          isSearching ? (
            <StateCard
              icon="search"
              title="Nothing found"
              message="Try a route number, a stop's name or the code on its sign."
            />
          ) : (
            <StateCard
              icon="calendar-outline"
              title="No current timetables"
              message="The council has not published new times yet. Please check again later."
            />
          )
        }
      </TimetableQueryView>
    </View>
  );

  return (
    <Screen isScrollable={false}>
      <FlatList
        data={items}
        keyExtractor={(item) => `${item.type} ${item.id}`}
        windowSize={5}
        maxToRenderPerBatch={4}
        renderItem={({ item }) => <SearchResultRow item={item} onRoutePress={openRoute} onStopPress={openStop} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 } });
