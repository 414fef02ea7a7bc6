import { useDeferredValue, useState, type ReactNode } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TEXT_SIZES } from '@/shared/theme/typography';
import { Text } from '@/shared/ui';

import type { GridRow, RouteGrid } from '../grid/route-grid';
import { useGridMetrics, type GridMetrics } from './grid-metrics';
import { TripColumn } from './TripColumn';

/** Rows are mounted in blocks, so that scrolling seldom causes a render. */
const ROW_BLOCK_SIZE = 8;

interface TimetableGridProps {
  grid: RouteGrid;
  /** Changes with the direction and day type, which reopens the grid at its next trip. */
  gridKey: string;
  /** -1 when the next trip is not in this grid. */
  nextColumnIndex: number;
  selectedStopIds: ReadonlySet<string>;
  /** Scrolls away above the grid. */
  header: ReactNode;
  onColumnPress(columnIndex: number): void;
  onStopPress(stopId: string): void;
}

/** Stops by trips, with a fixed stop column and heading row, virtualised in both directions. */
export function TimetableGrid({
  grid,
  gridKey,
  nextColumnIndex,
  selectedStopIds,
  header,
  onColumnPress,
  onStopPress,
}: TimetableGridProps) {
  const { rows, columns } = grid;
  const metrics = useGridMetrics();
  const { rowHeight, headerHeight, columnWidth, stopColumnWidth } = metrics;
  const [gridTop, setGridTop] = useState(0);
  const [topBlock, setTopBlock] = useState(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(contentOffset.y));
  const rowsHeight = rows.length * rowHeight;
  const headerOffset = useDerivedValue(() => clamp(scrollOffset.get() - gridTop, 0, rowsHeight));
  useAnimatedReaction(
    () => Math.floor(headerOffset.get() / rowHeight / ROW_BLOCK_SIZE),
    (block, previousBlock) => {
      if (block !== previousBlock) scheduleOnRN(setTopBlock, block);
    },
  );
  const cornerStyle = useAnimatedStyle(() => ({ transform: [{ translateY: headerOffset.get() }] }));

  const deferredTopBlock = useDeferredValue(topBlock);
  const startRow = Math.max(deferredTopBlock - 1, 0) * ROW_BLOCK_SIZE;
  const endRow = (deferredTopBlock + 1) * ROW_BLOCK_SIZE + metrics.visibleRowCount;
  const initialColumnIndex = Math.max(
    Math.min(nextColumnIndex - (metrics.visibleColumnCount > 2 ? 1 : 0), columns.length - metrics.visibleColumnCount),
    0,
  );

  return (
    <Animated.ScrollView onScroll={handleScroll}>
      <View onLayout={({ nativeEvent }) => setGridTop(nativeEvent.layout.height)}>{header}</View>
      <View
        className="flex-row border-t border-outline-variant bg-surface"
        style={{ height: headerHeight + rowsHeight + 1 }}
      >
        {rows.map((_, rowIndex) => (
          <View
            key={rowIndex}
            className="absolute inset-x-0 h-px bg-outline-variant"
            style={{ top: headerHeight + (rowIndex + 1) * rowHeight - 1 }}
          />
        ))}
        <View className="border-r border-outline-variant" style={{ width: stopColumnWidth, paddingTop: headerHeight }}>
          {rows.map((row, rowIndex) => (
            <StopCell
              key={rowIndex}
              row={row}
              isSelected={selectedStopIds.has(row.stopId)}
              metrics={metrics}
              onPress={onStopPress}
            />
          ))}
          <Animated.View style={[{ position: 'absolute', top: 0, left: 0, right: 0 }, cornerStyle]}>
            <View
              className="justify-center border-b border-outline-variant bg-surface pl-5"
              style={{ height: headerHeight }}
            >
              <Text
                variant="label"
                allowFontScaling={false}
                style={{ fontSize: TEXT_SIZES.label[0] * metrics.fontScale, lineHeight: headerHeight - 1 }}
              >
                Stop
              </Text>
            </View>
          </Animated.View>
        </View>
        <FlatList
          key={gridKey}
          horizontal
          data={columns}
          getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
          initialScrollIndex={initialColumnIndex}
          initialNumToRender={metrics.visibleColumnCount + 1}
          maxToRenderPerBatch={3}
          windowSize={5}
          renderItem={({ item, index }) => (
            <TripColumn
              column={item}
              columnIndex={index}
              rows={rows}
              state={index < nextColumnIndex ? 'past' : index === nextColumnIndex ? 'next' : 'later'}
              startRow={startRow}
              endRow={endRow}
              width={columnWidth}
              rowHeight={rowHeight}
              headerHeight={headerHeight}
              fontScale={metrics.fontScale}
              headerOffset={headerOffset}
              onPress={onColumnPress}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

interface StopCellProps {
  row: GridRow;
  isSelected: boolean;
  metrics: GridMetrics;
  onPress(stopId: string): void;
}

function StopCell({ row, isSelected, metrics: { rowHeight, fontScale }, onPress }: StopCellProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress(row.stopId)}
      className="justify-center pl-5 pr-2 active:opacity-60"
      style={{ height: rowHeight }}
    >
      {isSelected && <View className="absolute inset-y-0 left-0 w-1 bg-accent" />}
      <Text
        variant="supportingStrong"
        color={isSelected ? 'accent' : 'foreground'}
        numberOfLines={2}
        allowFontScaling={false}
        style={{ fontSize: TEXT_SIZES.supporting[0] * fontScale, lineHeight: 17 * fontScale }}
      >
        {row.name}
      </Text>
    </Pressable>
  );
}
