import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/shared/theme/ThemeScope';

/** A minibus between a house and a workplace. */
export function ServiceIllustration() {
  const { colors } = useTheme();
  const line = { stroke: colors.outline, strokeWidth: 1.5, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  const building = { ...line, fill: colors['surface-variant'] };

  return (
    <View aria-hidden className="h-24">
      <Svg width="100%" height="100%" viewBox="0 0 308 96">
        <Path d="M8 88V54l26-22 26 22v34z" {...building} />
        <Path d="M28 88V68h12v20" fill="none" {...line} />
        <Path d="M246 88V14h34v74zM280 88V44h22v44z" {...building} />
        <Path
          d="M255 24h6v7h-6zM266 24h6v7h-6zM255 39h6v7h-6zM266 39h6v7h-6zM255 54h6v7h-6zM266 54h6v7h-6zM288 54h6v7h-6z"
          fill={colors.warning}
        />
        <Path
          d="M68 66h30M212 66h28"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
        <Path
          d="M112 38h66c5 0 8 2 11 6l10 15c3 1 5 4 5 8v9c0 3-2 4-4 4h-90c-3 0-5-2-5-5V45c0-4 3-7 7-7z"
          fill={colors.accent}
        />
        <Rect x={112} y={45} width={17} height={14} rx={3} fill={colors.surface} />
        <Rect x={133} y={45} width={17} height={14} rx={3} fill={colors.surface} />
        <Rect x={154} y={45} width={15} height={14} rx={3} fill={colors.surface} />
        <Path d="M174 45h5c2 0 3 1 4 2l8 12h-17z" fill={colors.surface} />
        {[126, 183].map((x) => (
          <Circle key={x} cx={x} cy={80} r={8} fill={colors.foreground} stroke={colors.surface} strokeWidth={3} />
        ))}
        <Path d="M1 88h306" {...line} />
      </Svg>
    </View>
  );
}
