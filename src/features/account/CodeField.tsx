import { StyleSheet, TextInput, View } from 'react-native';

import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { useTheme } from '@/shared/theme/ThemeScope';
import { Field, joinClassNames, Text } from '@/shared/ui';

const { codeLength } = DOMAIN_RULES.signIn;

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange(code: string): void;
}

/** One box per digit, under a single invisible input, so that typing, paste and autofill are the system's own. */
export function CodeField({ value, error, onChange }: CodeFieldProps) {
  const { colors, scheme } = useTheme();
  const activeIndex = Math.min(value.length, codeLength - 1);
  const label = `${codeLength}-digit code`;

  function changeText(text: string) {
    const digits = text.replace(/\D/g, '');
    // Typing or pasting after a complete code starts a new one.
    const isRestart = value.length === codeLength && digits.length > codeLength && digits.startsWith(value);
    onChange((isRestart ? digits.slice(codeLength) : digits).slice(0, codeLength));
  }

  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: codeLength }, (_, index) => (
            <View
              key={index}
              className={joinClassNames(
                'min-h-16 flex-1 items-center justify-center rounded-tile bg-surface',
                index === activeIndex ? 'border-2' : 'border',
                error ? 'border-error' : index === activeIndex ? 'border-foreground' : 'border-outline',
              )}
            >
              <Text variant="figure">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          value={value}
          // No maxLength: it would cut a pasted "123 456" before the space is removed.
          onChangeText={changeText}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          caretHidden
          // An alpha of 1/255, because Android treats a fully transparent text colour as unset.
          style={[StyleSheet.absoluteFill, { color: `${colors.surface}01`, fontSize: 1, outlineWidth: 0 }]}
        />
      </View>
    </Field>
  );
}
