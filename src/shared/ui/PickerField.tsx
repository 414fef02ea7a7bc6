import { Pressable, View } from 'react-native';

import { usePlatform } from '../platform/PlatformProvider';
import { formatLongDate, formatRelativeDate } from '../time/format-time';
import { getLondonDate, MINUTE_MS, type LocalDate, type LocalTime } from '../time/london-time';
import { useNow } from '../time/useNow';
import { Field, getInputClassName, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ValueBoxProps {
  icon: IconName;
  text: string | undefined;
  placeholder: string;
  error?: string;
}

function ValueBox({ icon, text, placeholder, error }: ValueBoxProps) {
  return (
    <View className={`flex-row items-center gap-2.5 py-2 ${getInputClassName(Boolean(error))}`}>
      <Icon name={icon} size={18} color="foreground-secondary" />
      <Text color={text ? 'foreground' : 'foreground-secondary'} className="flex-1">
        {text ?? placeholder}
      </Text>
    </View>
  );
}

/** A field whose value is chosen on another screen. */
export function PickerField({
  onPress,
  icon,
  text,
  placeholder,
  ...fieldProps
}: FieldProps & ValueBoxProps & { onPress(): void }) {
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${text ?? placeholder}`}
        onPress={() => onPress()}
        className="active:opacity-60"
      >
        <ValueBox icon={icon} text={text} placeholder={placeholder} error={fieldProps.error} />
      </Pressable>
    </Field>
  );
}

interface DateFieldProps extends FieldProps {
  value: LocalDate | undefined;
  onChange(value: LocalDate): void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

export function DateField({ value, onChange, minDate, maxDate, ...fieldProps }: DateFieldProps) {
  const { DateTimePicker } = usePlatform();
  const nowMs = useNow(MINUTE_MS);
  const placeholder = 'Choose a date';
  return (
    <Field {...fieldProps}>
      <DateTimePicker
        mode="date"
        label={fieldProps.label}
        value={value || undefined}
        initialValue={minDate ?? getLondonDate(nowMs)}
        spokenValue={value ? formatLongDate(value) : placeholder}
        minDate={minDate}
        maxDate={maxDate}
        onChange={onChange}
      >
        <ValueBox
          icon="calendar-outline"
          text={value ? formatRelativeDate(value, nowMs) : undefined}
          placeholder={placeholder}
          error={fieldProps.error}
        />
      </DateTimePicker>
    </Field>
  );
}

interface TimeFieldProps extends FieldProps {
  value: LocalTime | undefined;
  onChange(value: LocalTime): void;
  /** Where the picker starts while there is no value. */
  initialValue?: LocalTime;
  placeholder?: string;
}

export function TimeField({
  value,
  onChange,
  initialValue = '09:00',
  placeholder = 'Choose a time',
  ...fieldProps
}: TimeFieldProps) {
  const { DateTimePicker } = usePlatform();
  return (
    <Field {...fieldProps}>
      <DateTimePicker
        mode="time"
        label={fieldProps.label}
        value={value || undefined}
        initialValue={initialValue}
        spokenValue={value || placeholder}
        onChange={onChange}
      >
        <ValueBox icon="time-outline" text={value || undefined} placeholder={placeholder} error={fieldProps.error} />
      </DateTimePicker>
    </Field>
  );
}
