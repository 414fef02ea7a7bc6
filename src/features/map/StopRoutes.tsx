import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Schema } from '@/shared/api/types';
import { RouteBadge } from '@/shared/ui';

/**
 * The numbered routes that serve a stop, on one line so that the sheet's buttons stay in view at a busy stop. Routes of
 * different operators that share a number get one badge.
 */
export function StopRoutes({ routes }: { routes: Schema<'RouteSummary'>[] }) {
  const numberedRoutes = routes.filter(
    ({ number }, index) => number && routes.findIndex((route) => route.number === number) === index,
  );
  if (numberedRoutes.length === 0) return null;
  return (
    <View className="-mx-5">
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
        <View
          accessible
          role="group"
          aria-label={`Routes: ${numberedRoutes.map(({ number }) => number).join(', ')}`}
          className="flex-row gap-1.5 px-5"
        >
          {numberedRoutes.map(({ id, number, color }) => (
            <RouteBadge key={id} number={number} color={color} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
