import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, fonts, radius, spacing, typography } from '../tokens';
import { FieldError } from './FieldError';
import { useViewportHeight, useVisibleFieldRef } from './FieldScrollView';
import { Icon, type IconSource } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame. */
export function Input({ style, ...props }: InputProps): ReactNode {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.primary}
      {...props}
      style={[styles.input, style]}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconSource;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const fieldRef = useVisibleFieldRef(isFocused, error);
  const viewportHeight = useViewportHeight();
  // A long text scrolls inside its input, which keeps the cursor above the keyboard.
  const maxHeight = viewportHeight && viewportHeight - spacing.xxl;
  const isVerbatim = secureTextEntry || props.inputMode === 'email' || props.inputMode === 'url';
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[styles.frame, isFocused && styles.focused, error ? styles.invalid : null]}
      >
        {icon && <Icon source={icon} size={18} color="textTertiary" />}
        <Input
          autoCapitalize={isVerbatim ? 'none' : 'sentences'}
          autoCorrect={!isVerbatim}
          {...props}
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.framedInput, props.multiline && [styles.multiline, { maxHeight }], style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            color="textTertiary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </Row>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { gap: 6 },
  frame: {
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  framedInput: { flex: 1, minHeight: 48, paddingVertical: spacing.md, paddingRight: spacing.md },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
