import { View } from 'react-native';

import { StopTimeline, type RouteTimetable } from '@/features/departures';
import { joinParts } from '@/shared/text/join-parts';
import { Banner, Card, Divider, IconButton, Text, useAnnouncement } from '@/shared/ui';

import { formatSpokenColumn, listColumnStops } from '../grid/column-display';
import type { RouteGrid } from '../grid/route-grid';

interface SingleTripViewProps {
  route: RouteTimetable;
  grid: RouteGrid;
  columnIndex: number;
  isNext: boolean;
  onColumnChange(columnIndex: number): void;
}

/** One column of the grid as a list, which suits screen readers and large text. */
export function SingleTripView({ route, grid, columnIndex, isNext, onColumnChange }: SingleTripViewProps) {
  const column = grid.columns[columnIndex];
  useAnnouncement(column && formatSpokenColumn(column, grid.rows, isNext));
  if (!column) return null;

  const stops = listColumnStops(column, grid.rows);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-back"
          label="Earlier trip"
          isDisabled={columnIndex === 0}
          onPress={() => onColumnChange(columnIndex - 1)}
        />
        <View className="flex-1 items-center">
          <Text variant="label" color={isNext ? 'accent' : undefined} className="text-center">
            {joinParts(isNext && 'Next', `Trip ${columnIndex + 1} of ${grid.columns.length}`)}
          </Text>
          <Text variant="figure" className="text-center">
            {stops.at(0)?.time} – {stops.at(-1)?.time}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Later trip"
          isDisabled={columnIndex === grid.columns.length - 1}
          onPress={() => onColumnChange(columnIndex + 1)}
        />
      </View>
      {column.footnote ? <Banner icon="calendar-outline" message={column.footnote.text} /> : <Divider />}
      <StopTimeline stops={stops} route={route} />
    </Card>
  );
}
