import { useState, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeScope';
import { joinClassNames } from './class-names';
import { Field, getInputClassName, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({ label, note, hint, error, onFocus, onBlur, className, ...inputProps }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} note={note} hint={hint} error={error}>
      <View className={getInputClassName(Boolean(error), isFocused)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors['foreground-secondary']}
          // Android would paint this colour opaque behind selected text, and takes its own from the app theme.
          selectionColor={Platform.select({ ios: colors.accent })}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // iOS keeps the caret above the keyboard only if a multiline input grows instead of scrolling.
          scrollEnabled={!inputProps.multiline}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          // A size without a line height: iOS misplaces single-line input text that has one.
          className={joinClassNames(
            'px-0 py-3 font-sans text-[1rem] text-foreground',
            inputProps.multiline ? 'min-h-28' : 'min-h-12',
            className,
          )}
        />
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

/** A TextField bound to react-hook-form, which focuses it when it is the first invalid field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
