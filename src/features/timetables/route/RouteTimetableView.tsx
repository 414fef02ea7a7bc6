import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { RouteTimetable, TimetableCalendar } from '@/features/departures';
import { StateCard } from '@/shared/ui';

import { DAY_TYPE_NAMES } from '../grid/day-types';
import { GridFooter } from './GridFooter';
import { RouteControls } from './RouteControls';
import { SingleTripView } from './SingleTripView';
import { TimetableGrid } from './TimetableGrid';
import { useRouteGrid, type RouteGridModel } from './useRouteGrid';

interface RouteTimetableViewProps {
  calendar: TimetableCalendar;
  route: RouteTimetable;
  stopId: string | undefined;
  onStopPress(stopId: string): void;
}

export function RouteTimetableView({ calendar, route, stopId, onStopPress }: RouteTimetableViewProps) {
  const model = useRouteGrid(calendar, route, stopId);
  const { grid, nextColumnIndex } = model;
  const gridKey = `${model.directionIndex} ${model.dayType}`;
  /** The trip that is shown alone. Undefined shows the grid. */
  const [selection, setSelection] = useState<{ gridKey: string; columnIndex: number }>();
  const selectColumn = useCallback((columnIndex: number) => setSelection({ gridKey, columnIndex }), [gridKey]);

  const defaultColumnIndex = Math.max(nextColumnIndex, 0);
  const columnIndex = selection?.gridKey === gridKey ? selection.columnIndex : defaultColumnIndex;
  const controls = <RouteControls route={route} model={model} />;
  const isEmpty = grid.columns.length === 0;

  return (
    <>
      {selection || isEmpty ? (
        <ScrollView>
          {controls}
          <View className="px-5 pb-6">
            {isEmpty ? (
              <NoTrips model={model} />
            ) : (
              <SingleTripView
                route={route}
                grid={grid}
                columnIndex={columnIndex}
                isNext={columnIndex === nextColumnIndex}
                onColumnChange={selectColumn}
              />
            )}
          </View>
        </ScrollView>
      ) : (
        <TimetableGrid
          grid={grid}
          gridKey={gridKey}
          nextColumnIndex={nextColumnIndex}
          selectedStopIds={model.selectedStopIds}
          header={controls}
          onColumnPress={selectColumn}
          onStopPress={onStopPress}
        />
      )}
      {!isEmpty && (
        <GridFooter
          grid={grid}
          isSingleTrip={selection !== undefined}
          onToggleView={() => (selection ? setSelection(undefined) : selectColumn(defaultColumnIndex))}
        />
      )}
    </>
  );
}

function NoTrips({ model: { dayType, nextDayType, nextTrip, setDayType } }: { model: RouteGridModel }) {
  const hasOtherDay = nextTrip !== undefined && nextDayType !== undefined;
  return (
    <StateCard
      icon="calendar-outline"
      title={`No ${dayType === 'weekday' ? dayType : DAY_TYPE_NAMES[dayType]} service`}
      message={
        hasOtherDay
          ? 'This route runs on other days in this direction.'
          : 'Nothing more is timetabled in this direction.'
      }
      action={
        hasOtherDay
          ? {
              label: `${DAY_TYPE_NAMES[nextDayType]} times`,
              variant: 'secondary',
              onPress: () => setDayType(nextDayType),
            }
          : undefined
      }
    />
  );
}
