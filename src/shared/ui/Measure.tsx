import type { ColorToken } from '../theme/palette';
import { Text } from './Text';

interface MeasureProps {
  value: string | number;
  unit: string;
  variant?: 'figure' | 'display';
  color?: ColorToken;
}

/** A key figure followed by its small unit: "18 min". */
export function Measure({ value, unit, variant = 'figure', color }: MeasureProps) {
  return (
    <Text variant={variant} color={color}>
      {value}
      <Text variant="supporting"> {unit}</Text>
    </Text>
  );
}

export function DurationMeasure({ minutes, variant }: { minutes: number } & Pick<MeasureProps, 'variant'>) {
  if (minutes < 60) return <Measure value={minutes} unit="min" variant={variant} />;
  return (
    <Text variant={variant ?? 'figure'}>
      <Measure value={Math.floor(minutes / 60)} unit="hr " variant={variant} />
      <Measure value={minutes % 60} unit="min" variant={variant} />
    </Text>
  );
}
