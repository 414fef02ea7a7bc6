import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from './useRefreshControl';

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
          <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
            <View className="gap-3 px-5 pb-6 pt-1">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 px-5 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
