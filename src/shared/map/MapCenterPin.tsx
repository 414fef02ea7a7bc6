import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useTheme } from '../theme/ThemeScope';

/** A child of MapView whose tip marks the coordinate that `onCenterChange` reports. */
export function MapCenterPin() {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
      <Svg width={40} height={104} viewBox="-20 -52 40 104">
        <Ellipse rx={6} ry={2.5} fill={colors.scrim} opacity={0.3} />
        <Path
          d="M0 0C-4-11-16-19-16-32a16 16 0 0 1 32 0C16-19 4-11 0 0Z"
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cy={-32} r={5.5} fill={colors.surface} />
      </Svg>
    </View>
  );
}
