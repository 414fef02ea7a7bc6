import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A link button at the right of the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View className={action ? undefined : 'gap-1.5 pt-2'}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
