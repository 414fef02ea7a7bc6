import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { DateField, TimeField } from './PickerField';

interface DateTimeFieldsProps {
  date: Omit<ComponentProps<typeof DateField>, 'label'>;
  time: Omit<ComponentProps<typeof TimeField>, 'label'>;
}

/** A date and a time, side by side where they fit. */
export function DateTimeFields({ date, time }: DateTimeFieldsProps) {
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="min-w-[9.5rem] flex-1">
        <DateField label="Date" {...date} />
      </View>
      <View className="min-w-[7rem] flex-1">
        <TimeField label="Time" {...time} />
      </View>
    </View>
  );
}
