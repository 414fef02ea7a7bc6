import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { buildJourneyOverlay, type JourneyOption, type Leg } from '@/features/planner';
import type { MapCamera } from '@/shared/map/map-types';
import { MapView } from '@/shared/map/MapView';
import { useTheme } from '@/shared/theme/ThemeScope';
import { Button } from '@/shared/ui';

import type { JourneyState } from './progress/journey-state';

const FOLLOWING_ZOOMS: Record<Leg['mode'], number> = { walk: 16.5, cycle: 16, bus: 15.2, train: 13 };
/** Keeps a route that is a few hundred metres away in view. */
const DEVIATION_ZOOM = 15.2;

interface TrackingMapProps {
  option: JourneyOption;
  state: JourneyState;
  padding: { top: number; bottom: number };
}

export function TrackingMap({ option, state: { progress, forecast }, padding }: TrackingMapProps) {
  const { colors } = useTheme();
  const [isFollowing, setIsFollowing] = useState(true);
  const { fix, deviation } = progress;
  const { phase, currentLeg } = forecast;
  const hasArrived = phase === 'arrived';

  const overlay = useMemo(() => buildJourneyOverlay(option, colors), [option, colors]);
  const lines = useMemo(
    () => overlay.lines.map((line, index) => ({ ...line, isDimmed: !hasArrived && index !== currentLeg.index })),
    [overlay, hasArrived, currentLeg.index],
  );
  const userPosition = useMemo(() => fix && { lat: fix.lat, lon: fix.lon }, [fix]);

  function getCamera(): MapCamera | undefined {
    if (hasArrived) return { fit: overlay.coordinates };
    if (!isFollowing) return undefined;
    if (!userPosition) return { fit: overlay.coordinates };
    const zoom = FOLLOWING_ZOOMS[phase === 'waiting' ? 'walk' : currentLeg.leg.mode];
    return { center: userPosition, zoom: deviation ? Math.min(zoom, DEVIATION_ZOOM) : zoom };
  }

  return (
    <MapView
      accessibilityLabel="Map of your journey and where you are"
      lines={lines}
      markers={overlay.markers}
      userPosition={userPosition}
      camera={getCamera()}
      padding={padding}
      onUserPan={() => setIsFollowing(false)}
    >
      {!isFollowing && !hasArrived && (
        <View className="absolute bottom-10 left-4">
          <Button isFloating icon="navigate" label="Re-centre" onPress={() => setIsFollowing(true)} />
        </View>
      )}
    </MapView>
  );
}
