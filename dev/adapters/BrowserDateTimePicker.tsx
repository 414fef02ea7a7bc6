import { View } from 'react-native';

import type { DateTimePickerProps } from '@/shared/platform/platform';

/** A transparent HTML input over the app's own field. */
export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minDate,
  maxDate,
  onChange,
  children,
}: DateTimePickerProps) {
  return (
    <View>
      {children}
      <input
        className="picker-input"
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={minDate}
        max={maxDate}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
      />
    </View>
  );
}
