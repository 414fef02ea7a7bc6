import type { Timetables } from '@/features/departures';
import { openTab, useAppNavigation } from '@/navigation/routes';
import { Screen, ScreenHeader, StateCard, type QueryState } from '@/shared/ui';

import { TimetableQueryView } from './TimetableQueryView';

/** The whole screen while a stop or route is loading, or when the timetable no longer has it. */
export function MissingTimetableScreen({
  query,
  subject,
}: {
  query: QueryState<Timetables>;
  subject: 'route' | 'stop';
}) {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title="Timetable" />}>
      <TimetableQueryView query={query}>
        {() => (
          <StateCard
            icon="calendar-outline"
            title="No current timetable"
            message={`This ${subject} has no times in the latest timetable. It may have changed or stopped.`}
            action={{ label: 'Search timetables', onPress: () => openTab(navigation, 'Timetables') }}
          />
        )}
      </TimetableQueryView>
    </Screen>
  );
}
