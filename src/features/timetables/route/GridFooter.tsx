import { ScrollView, View } from 'react-native';

import { IconButton, Text } from '@/shared/ui';

import { RESTRICTIONS } from '../grid/column-display';
import type { Footnote, RouteGrid } from '../grid/route-grid';

interface GridFooterProps {
  grid: RouteGrid;
  isSingleTrip: boolean;
  onToggleView(): void;
}

function listRestrictionNotes({ columns }: RouteGrid): Footnote[] {
  const restrictions = new Set(columns.flatMap((column) => column.cells.flatMap((cell) => cell?.restriction ?? [])));
  return [...restrictions].map((restriction) => RESTRICTIONS[restriction]);
}

/** The notes that the grid refers to, which stay in view however long the grid is, and the switch between views. */
export function GridFooter({ grid, isSingleTrip, onToggleView }: GridFooterProps) {
  const footnotes = isSingleTrip ? [] : [...grid.footnotes, ...listRestrictionNotes(grid)];
  const hint = isSingleTrip ? 'Scheduled times, one trip at a time.' : 'Scheduled times. Tap one to see its trip.';
  return (
    <View className="flex-row items-center gap-3 border-t border-outline-variant px-5">
      <ScrollView tabIndex={0} className="max-h-24 flex-1" persistentScrollbar>
        <View className="gap-0.5 py-2.5">
          {grid.notes.map((note) => (
            <Text key={note} variant="supportingStrong">
              {note}
            </Text>
          ))}
          {footnotes.map(({ symbol, text }) => (
            <Text key={symbol} variant="supporting">
              <Text variant="supportingStrong">{symbol}</Text>
              {`  ${text}`}
            </Text>
          ))}
          {grid.notes.length + footnotes.length === 0 && <Text variant="supporting">{hint}</Text>}
        </View>
      </ScrollView>
      <View className="py-1.5">
        <IconButton
          icon={isSingleTrip ? 'grid-outline' : 'list-outline'}
          label={isSingleTrip ? 'Show all trips' : 'Show one trip at a time'}
          onPress={onToggleView}
        />
      </View>
    </View>
  );
}
