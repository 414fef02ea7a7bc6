import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { SCREEN_MARGIN } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/ThemeScope';
import { Text } from '@/shared/ui';

import type { JourneyOption } from '../types';
import { buildElevationPath } from './elevation-path';

const CHART_HEIGHT = 68;

/** Spans the screen between its margins. */
export function ElevationChart({ option: { elevationProfile = [] } }: { option: JourneyOption }) {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right - 2 * SCREEN_MARGIN;
  if (elevationProfile.length < 2) return null;

  const { line, area, minElevationM, maxElevationM } = buildElevationPath(elevationProfile, width, CHART_HEIGHT);
  return (
    <View accessible role="img" aria-label={`Height along the route, from ${minElevationM} to ${maxElevationM} metres`}>
      <Text
        variant="label"
        style={{ textTransform: 'none', letterSpacing: 0 }}
      >{`${minElevationM}–${maxElevationM} m above sea level`}</Text>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={area} fill={colors.success} fillOpacity={0.14} />
        <Path d={line} fill="none" stroke={colors.success} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
