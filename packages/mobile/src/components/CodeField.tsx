import { fonts, TextField, type TextFieldProps } from '@courlis/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export const CODE_LENGTH = 6;

/** A field for a 6-digit code. It drops other characters, so a pasted "123 456" works. */
export function CodeField({ onChangeText, ...props }: TextFieldProps): ReactNode {
  return (
    <TextField
      inputMode="numeric"
      autoComplete="one-time-code"
      placeholder={'·'.repeat(CODE_LENGTH)}
      {...props}
      onChangeText={(text) => onChangeText?.(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.mono, fontSize: 28, letterSpacing: 12, textAlign: 'center' },
});
