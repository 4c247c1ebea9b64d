import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fonts, spacing, useTheme } from '../theme';
import { FieldFrame, getFieldBoxStyle } from './FieldFrame';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** The unit shown after the value. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validState = isFocused ? 'focused' : 'idle';

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={getFieldBoxStyle(colors, error ? 'invalid' : validState)}>
        <TextInput
          aria-label={label}
          accessibilityHint={suffix}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accentText}
          // iOS keeps a multiline input above the keyboard only when it grows instead of scrolling.
          scrollEnabled={!inputProps.multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text, fontFamily: inputProps.value ? fonts.semibold : fonts.regular },
            style,
          ]}
          {...inputProps}
        />
        {suffix && (
          <Text aria-hidden variant="label" color="textMuted">
            {suffix}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: 17,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
