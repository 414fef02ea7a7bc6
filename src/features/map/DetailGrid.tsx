import { View } from 'react-native';

import { joinSpokenParts } from '@/shared/text/join-parts';
import type { ColorToken } from '@/shared/theme/palette';
import { Icon, Text, type IconName } from '@/shared/ui';

export interface Detail {
  /** Two icons stand side by side. */
  icon: IconName | [IconName, IconName];
  title: string;
  note?: string;
}

interface DetailGridProps {
  details: Detail[];
  color: ColorToken;
  /** One column instead of two, for long notes. */
  isWide?: boolean;
}

export function DetailGrid({ details, color, isWide }: DetailGridProps) {
  return (
    <View className="flex-row flex-wrap gap-y-3 rounded-field bg-background py-3.5 pl-3.5">
      {details.map(({ icon, title, note }) => (
        <View
          key={title}
          accessible
          role="group"
          aria-label={joinSpokenParts(title, note)}
          className={`flex-row gap-2 pr-2 ${isWide ? 'w-full' : 'w-1/2 min-w-36 grow'}`}
        >
          <View className="h-5 w-6 flex-row items-center justify-center">
            {[icon].flat().map((name) => (
              <View key={name} className="-mx-1">
                <Icon name={name} size={19} color={color} />
              </View>
            ))}
          </View>
          <View className="flex-1">
            <Text variant="supportingStrong">{title}</Text>
            {note ? <Text variant="supporting">{note}</Text> : null}
          </View>
        </View>
      ))}
    </View>
  );
}
