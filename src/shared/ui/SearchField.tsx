import { useState } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeScope';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`min-h-[52px] flex-row items-center gap-2.5 rounded-full border bg-surface pl-4 pr-1 ${isFocused ? 'border-foreground' : 'border-outline'}`}
    >
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors['foreground-secondary']}
        // Android would paint this colour opaque behind selected text, and takes its own from the app theme.
        selectionColor={Platform.select({ ios: colors.accent })}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-12 min-w-0 flex-1 px-0 font-sans text-[1rem] text-foreground"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="foreground-secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
