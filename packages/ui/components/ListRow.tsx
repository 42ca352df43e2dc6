import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { DISABLED_OPACITY, spacing } from '../tokens';
import { Icon, type IconSource } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { ToggleIndicator, type ToggleProps } from './Toggle';
import { useIsNarrow } from './useIsNarrow';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconSource;
  leading?: ReactNode;
  /** A short value at the end of the row. */
  detail?: string;
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
}

function RowContent({
  label,
  description,
  icon,
  leading,
  detail,
  trailing,
  destructive,
  disabled,
  children,
}: RowContentProps & { children?: ReactNode }): ReactNode {
  const isNarrow = useIsNarrow();
  const detailText = detail ? (
    <Text
      variant="figure"
      color="textSecondary"
      numberOfLines={1}
      style={!isNarrow && styles.detail}
    >
      {detail}
    </Text>
  ) : null;

  return (
    <Row
      gap="md"
      style={[styles.row, description ? styles.describedRow : null, disabled && styles.disabled]}
    >
      {icon && <Icon source={icon} color={destructive ? 'error' : 'textSecondary'} />}
      {leading}
      <Column flex>
        <Text color={destructive ? 'error' : 'text'} numberOfLines={3}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textTertiary">
            {description}
          </Text>
        ) : null}
        {isNarrow && detailText}
      </Column>
      {!isNarrow && detailText}
      {trailing}
      {children}
    </Row>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Set to false for a row that acts in place and opens nothing. */
  chevron?: boolean;
}

export function ListRow({ onPress, chevron = true, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return <RowContent {...content} />;
  }
  return (
    <TouchableRipple role="button" disabled={content.disabled} onPress={() => onPress()}>
      <RowContent {...content}>
        {chevron && <Icon source={ChevronRight} size={16} color="textTertiary" />}
      </RowContent>
    </TouchableRipple>
  );
}

export function ToggleRow({
  value,
  onChange,
  ...content
}: RowContentProps & ToggleProps): ReactNode {
  return (
    <TouchableRipple
      role="switch"
      aria-checked={value}
      disabled={content.disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content}>
        <ToggleIndicator value={value} />
      </RowContent>
    </TouchableRipple>
  );
}

interface OptionRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function OptionRow({
  selected,
  onPress,
  role = 'radio',
  ...content
}: OptionRowProps): ReactNode {
  return (
    <TouchableRipple
      role={role}
      aria-checked={selected}
      disabled={content.disabled}
      onPress={() => onPress()}
    >
      <RowContent {...content}>{selected && <Icon source={Check} color="primary" />}</RowContent>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  describedRow: { paddingVertical: spacing.md },
  detail: { maxWidth: '42%' },
  disabled: { opacity: DISABLED_OPACITY },
});
