import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { type ColorName, colors, type TextVariant, typography } from '../tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row. */
  flex?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'label' ? 'textTertiary' : 'text',
  align,
  flex,
  style,
  ...props
}: TextProps): ReactNode {
  const layout = flex ? { flex: 1 } : undefined;
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, layout, style]}
    />
  );
}
