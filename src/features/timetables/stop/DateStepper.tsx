import { View } from 'react-native';

import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import { formatLongDate, formatRelativeDate, formatShortDate } from '@/shared/time/format-time';
import { addDays, getLondonDate, type LocalDate } from '@/shared/time/london-time';
import { Icon, IconButton, Text } from '@/shared/ui';

interface DateStepperProps {
  date: LocalDate;
  nowMs: number;
  onChange(date: LocalDate): void;
}

/** Steps a day at a time, or opens the date picker for any of the next 60 days. */
export function DateStepper({ date, nowMs, onChange }: DateStepperProps) {
  const { DateTimePicker } = usePlatform();
  const today = getLondonDate(nowMs);
  const maxDate = addDays(today, DOMAIN_RULES.journey.maxFutureDays);
  const dateText = [...new Set([formatRelativeDate(date, nowMs), formatShortDate(date)])].join(', ');

  return (
    <View className="flex-row items-center rounded-[26px] bg-surface-variant p-1">
      <IconButton
        icon="chevron-back"
        label="Previous day"
        variant="plain"
        isDisabled={date <= today}
        onPress={() => onChange(addDays(date, -1))}
      />
      <View className="flex-1">
        <DateTimePicker
          mode="date"
          label="Date"
          value={date}
          initialValue={date}
          spokenValue={formatLongDate(date)}
          minDate={today}
          maxDate={maxDate}
          onChange={onChange}
        >
          <View className="min-h-11 flex-row items-center justify-center gap-2 rounded-full bg-surface-selected px-3">
            <Icon name="calendar-outline" size={16} />
            <Text variant="strong" className="shrink text-center">
              {dateText}
            </Text>
          </View>
        </DateTimePicker>
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        variant="plain"
        isDisabled={date >= maxDate}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}
