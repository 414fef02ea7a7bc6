import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** One placeholder shape. Give it a size and a radius. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={`bg-surface-variant ${className}`} />;
}

/** Pulses its blocks and is one element for screen readers. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ label = 'Loading', children }: { label?: string; children: ReactNode }) {
  const opacity = useSharedValue(0.6);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View accessible role="progressbar" aria-label={label} aria-busy>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </View>
  );
}

export function SkeletonRows({ rowCount = 3, label }: { rowCount?: number; label?: string }) {
  return (
    <Skeleton label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-14 flex-row items-center gap-3">
          <SkeletonBlock className="h-8 w-11 rounded-badge" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
            <SkeletonBlock className="h-2.5 w-2/5 rounded-full" />
          </View>
          <SkeletonBlock className="h-4 w-12 rounded-full" />
        </View>
      ))}
    </Skeleton>
  );
}
