import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinClassNames } from './class-names';
import { DeferredMount } from './Deferred';
import { useRefreshControl } from './useRefreshControl';

const CONTENT_BOTTOM_PADDING = 24;

/** The bottom safe-area inset, or 0 when the tab bar is below the screen and already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard: the primary action. */
  footer?: ReactNode;
  /** False gives an unpadded container, for content that scrolls by itself. */
  isScrollable?: boolean;
  onRefresh?(): unknown;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, onRefresh, scrollRef, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { refreshControl } = useRefreshControl(onRefresh);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - CONTENT_BOTTOM_PADDING > viewportHeight;

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: bottomInset,
      }}
    >
      {/* Android draws edge to edge and does not resize the window for the keyboard, so both systems need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
          >
            <View className="gap-3 px-5 pt-1" style={{ paddingBottom: CONTENT_BOTTOM_PADDING }}>
              <DeferredMount>{children}</DeferredMount>
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">
            <DeferredMount>{children}</DeferredMount>
          </View>
        )}
        {footer ? (
          <View
            className={joinClassNames(
              'gap-2 border-t px-5 py-3',
              isOverflowing ? 'border-outline-variant' : 'border-transparent',
            )}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
