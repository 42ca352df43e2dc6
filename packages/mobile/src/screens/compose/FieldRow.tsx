import { colors, Column, MIN_TOUCH_SIZE, Row, SCREEN_MARGIN, spacing, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface FieldRowProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** One line of the message's header, with its label at the start. */
export function FieldRow({ label, error, children }: FieldRowProps): ReactNode {
  return (
    <Column style={styles.row}>
      <Row align="flex-start" gap="sm">
        <Row style={styles.label}>
          <Text aria-hidden variant="label">
            {label}
          </Text>
        </Row>
        {children}
      </Row>
      {error ? (
        <Text role="alert" variant="caption" color="error" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  control: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  label: { minWidth: 60, minHeight: MIN_TOUCH_SIZE },
  error: { paddingBottom: spacing.sm },
});
