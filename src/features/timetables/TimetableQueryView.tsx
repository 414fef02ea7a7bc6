import type { ReactNode } from 'react';

import type { Timetables } from '@/features/departures';
import { Card, QueryView, SkeletonRows, type QueryState } from '@/shared/ui';

interface TimetableQueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** The states of a screen while the phone has no timetable yet. */
export function TimetableQueryView<Data extends Timetables>({ query, children }: TimetableQueryViewProps<Data>) {
  return (
    <QueryView
      query={query}
      skeleton={
        <Card>
          <SkeletonRows rowCount={6} label="Downloading timetables" />
        </Card>
      }
      failed={{ title: "Timetables didn't download" }}
      offline={{ message: 'Connect once to download the timetables. After that they work without a signal.' }}
    >
      {children}
    </QueryView>
  );
}
