import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LOGO } from '../theme/logo';
import { PALETTE } from '../theme/palette';
import { Text } from './Text';

/** The app's icon above its name. The icon has the same colours in both themes. */
export function Wordmark() {
  const { accent, background } = PALETTE.light;
  return (
    <View className="items-center gap-2">
      <Svg aria-hidden width={72} height={72} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.cornerRadius} fill={accent} />
        <Path d={LOGO.routePath} fill="none" stroke={background} strokeWidth={LOGO.strokeWidth} strokeLinecap="round" />
        <Circle {...LOGO.stop} fill="none" stroke={background} />
      </Svg>
      <Text variant="tabTitle">Hereabouts</Text>
    </View>
  );
}
