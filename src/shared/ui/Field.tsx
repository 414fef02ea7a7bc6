import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Short text at the right of the label: "Optional", "58 / 500". */
  note?: string;
  hint?: string;
  error?: string;
}

/** The border and background of an input. */
export function getInputClassName(hasError: boolean, isFocused = false): string {
  const borderClassName = hasError ? 'border-error' : isFocused ? 'border-foreground' : 'border-outline';
  return `min-h-[50px] rounded-field border bg-surface px-4 ${borderClassName}`;
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="supporting" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** A visible label above any input, with its hint or error below. */
export function Field({ label, note, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong" className="shrink">
          {label}
        </Text>
        {note ? <Text variant="supporting">{note}</Text> : null}
      </View>
      {children}
      {error ? <FieldError message={error} /> : hint ? <Text variant="supporting">{hint}</Text> : null}
    </View>
  );
}
