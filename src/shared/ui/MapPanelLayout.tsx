import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_HEADER_HEIGHT, FloatingHeader } from './Header';
import { useBottomInset } from './Screen';
import { SHEET_ACCESSIBILITY_PROPS, SheetBackground, SheetHandle } from './sheet-parts';

const COLLAPSED_HEIGHT = 120;
/** The map keeps its own margin around what it fits, and that margin may lie under the header's buttons. */
const HEADER_OVERLAP = 24;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;

interface MapPanelLayoutProps {
  /** Receives the edges of the map that the header and the panel cover. */
  renderMap(padding: { top: number; bottom: number }): ReactNode;
  /** At the right of the floating back button. */
  headerTrailing?: ReactNode;
  /** Fixed below the panel: the primary action. */
  footer?: ReactNode;
  /** The share of the area above the footer that the panel takes at rest. */
  restingFraction?: number;
  children: ReactNode;
}

/** A screen-filling map under a scrolling panel that can be dragged, or tapped on its handle, to three heights. */
export function MapPanelLayout({
  renderMap,
  headerTrailing,
  footer,
  restingFraction = 0.52,
  children,
}: MapPanelLayoutProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const window = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [areaHeight, setAreaHeight] = useState(window.height);
  const [snapIndex, setSnapIndex] = useState(RESTING_INDEX);

  const headerHeight = insets.top + FLOATING_HEADER_HEIGHT;
  const restingHeight = Math.round(areaHeight * restingFraction);
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT, restingHeight, areaHeight - headerHeight],
    [restingHeight, areaHeight, headerHeight],
  );

  const renderHandle = useCallback(
    () => (
      <Pressable
        role="button"
        aria-label={snapIndex === EXPANDED_INDEX ? 'Show more of the map' : 'Show more details'}
        hitSlop={10}
        onPress={() => sheetRef.current?.snapToIndex((snapIndex + 1) % (EXPANDED_INDEX + 1))}
      >
        <SheetHandle />
      </Pressable>
    ),
    [snapIndex],
  );

  return (
    <View className="flex-1 bg-surface">
      <View
        className="flex-1 overflow-hidden"
        onLayout={(event) => event.nativeEvent.layout.height > 0 && setAreaHeight(event.nativeEvent.layout.height)}
      >
        {renderMap({
          top: headerHeight - HEADER_OVERLAP,
          bottom: snapIndex < RESTING_INDEX ? COLLAPSED_HEIGHT : restingHeight,
        })}
        <FloatingHeader>{headerTrailing}</FloatingHeader>
        <BottomSheet
          ref={sheetRef}
          {...SHEET_ACCESSIBILITY_PROPS}
          index={RESTING_INDEX}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          animateOnMount={false}
          backgroundComponent={SheetBackground}
          handleComponent={renderHandle}
          onChange={setSnapIndex}
        >
          <BottomSheetScrollView tabIndex={0}>
            <View className="gap-3 px-5 pb-4" style={footer ? undefined : { paddingBottom: bottomInset + 16 }}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footer ? (
        <View className="gap-2 px-5 pt-3" style={{ paddingBottom: bottomInset + 12 }}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}
