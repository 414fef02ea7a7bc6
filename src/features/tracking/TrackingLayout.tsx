import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/shared/theme/metrics';
import { overlayStyles } from '@/shared/ui';

interface TrackingLayoutProps {
  /** Receives the edges of the map that the card and the panel cover. */
  renderMap(padding: { top: number; bottom: number }): ReactNode;
  card?: ReactNode;
  /** At the top of the panel. */
  notices?: ReactNode;
  /** The rest of the panel, which is always in view. */
  children: ReactNode;
}

/** A screen-filling map between a card and a bottom panel. With large text, the card and the notices scroll. */
export function TrackingLayout({ renderMap, card, notices, children }: TrackingLayoutProps) {
  const insets = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const cardTop = insets.top + 8;

  return (
    <View className="flex-1 bg-background">
      <View style={StyleSheet.absoluteFill}>
        {renderMap({ top: cardTop + (card ? cardHeight : 0), bottom: panelHeight })}
      </View>
      <View className="flex-1 justify-end" style={[overlayStyles.passThrough, { paddingTop: cardTop }]}>
        {card ? (
          <View
            className="mx-3 shrink overflow-hidden rounded-card"
            style={{ boxShadow: SHADOWS.floating }}
            onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
          >
            <ScrollView tabIndex={0} alwaysBounceVertical={false}>
              {card}
            </ScrollView>
          </View>
        ) : null}
        <View className="min-h-8 grow" style={overlayStyles.passThrough} />
        <View
          className="max-h-[60%] rounded-t-sheet bg-surface"
          style={{ boxShadow: SHADOWS.sheet }}
          onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        >
          <View className="shrink gap-4 px-5 pt-5" style={{ paddingBottom: insets.bottom + 12 }}>
            {notices ? (
              <ScrollView tabIndex={0} alwaysBounceVertical={false}>
                <View className="gap-2">{notices}</View>
              </ScrollView>
            ) : null}
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}
