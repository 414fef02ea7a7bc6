import { memo, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { ColorToken } from '@/shared/theme/palette';
import { TEXT_SIZES } from '@/shared/theme/typography';
import { DeferredMount, joinClassNames, Text } from '@/shared/ui';

import { formatCellTime, formatSpokenColumn, RESTRICTIONS } from '../grid/column-display';
import type { GridCell } from '../grid/grid-columns';
import type { AnnotatedColumn, GridRow } from '../grid/route-grid';

interface TripColumnProps {
  column: AnnotatedColumn;
  columnIndex: number;
  rows: GridRow[];
  state: 'past' | 'next' | 'later';
  /** Only the rows from `startRow` to before `endRow` are mounted. */
  startRow: number;
  endRow: number;
  width: number;
  rowHeight: number;
  headerHeight: number;
  fontScale: number;
  headerOffset: SharedValue<number>;
  onPress(columnIndex: number): void;
}

const TEXT_COLORS = { past: 'foreground-secondary', next: 'accent', later: 'foreground' } as const;

function formatCell(cell: GridCell | undefined): string {
  if (!cell) return '–';
  // The leading space keeps a marked time aligned with the times above it.
  return cell.restriction
    ? `\u00A0${formatCellTime(cell)}${RESTRICTIONS[cell.restriction].symbol}`
    : formatCellTime(cell);
}

interface TimeCellProps {
  cell: GridCell | undefined;
  color: ColorToken;
  top: number;
  rowHeight: number;
  fontScale: number;
}

const TimeCell = memo(function TimeCell({ cell, color, top, rowHeight, fontScale }: TimeCellProps) {
  return (
    <Text
      variant="mono"
      color={cell ? color : 'foreground-secondary'}
      allowFontScaling={false}
      className="absolute inset-x-0 text-center"
      style={{ top, lineHeight: rowHeight, fontSize: TEXT_SIZES.mono[0] * fontScale }}
    >
      {formatCell(cell)}
    </Text>
  );
});

export const TripColumn = memo(function TripColumn(props: TripColumnProps) {
  const { column, rows, state, startRow, endRow, width, rowHeight, headerHeight, fontScale, headerOffset } = props;
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateY: headerOffset.get() }] }));
  const tintClassName = state === 'next' && 'bg-accent/10';
  const color = TEXT_COLORS[state];
  const spokenLabel = useMemo(() => formatSpokenColumn(column, rows, state === 'next'), [column, rows, state]);

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => props.onPress(props.columnIndex)}
      className={joinClassNames('active:opacity-60', tintClassName)}
      style={{ width, height: headerHeight + rows.length * rowHeight }}
    >
      <DeferredMount>
        {column.cells.slice(startRow, endRow).map((cell, index) => (
          <TimeCell
            key={startRow + index}
            cell={cell}
            color={color}
            top={headerHeight + (startRow + index) * rowHeight}
            rowHeight={rowHeight}
            fontScale={fontScale}
          />
        ))}
      </DeferredMount>
      <Animated.View style={headerStyle}>
        <View className="border-b border-outline-variant bg-surface" style={{ height: headerHeight }}>
          <View className={joinClassNames('flex-1 items-center justify-center', tintClassName)}>
            <Text
              variant="mono"
              color={color}
              allowFontScaling={false}
              style={{ fontSize: TEXT_SIZES.label[0] * fontScale, lineHeight: headerHeight - 1 }}
            >
              {[state === 'next' && 'NEXT', column.footnote?.symbol].filter(Boolean).join(' ')}
            </Text>
          </View>
        </View>
      </Animated.View>
    </Pressable>
  );
});
