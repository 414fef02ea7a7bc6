import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;

export interface GridMetrics {
  fontScale: number;
  rowHeight: number;
  headerHeight: number;
  columnWidth: number;
  stopColumnWidth: number;
  visibleColumnCount: number;
  visibleRowCount: number;
}

/** Virtualisation needs fixed cell sizes, so the grid applies the system's text scale itself. */
export function useGridMetrics(): GridMetrics {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(Math.max(systemFontScale, 1), MAX_FONT_SCALE);
  const rowHeight = Math.round(44 * fontScale);
  const columnWidth = Math.round(56 * fontScale);
  const stopColumnWidth = Math.round(Math.min(150 * fontScale, width * 0.45));
  return {
    fontScale,
    rowHeight,
    headerHeight: Math.round(32 * fontScale),
    columnWidth,
    stopColumnWidth,
    visibleColumnCount: Math.floor((width - stopColumnWidth) / columnWidth),
    visibleRowCount: Math.ceil(height / rowHeight),
  };
}
