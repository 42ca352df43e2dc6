import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, spacing, type Tone } from '../tokens';
import { IconAvatar } from './Avatar';
import { Button, type ButtonProps } from './Button';
import { DotGrid } from './DotGrid';
import type { IconSource } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** Fills the space of content that is empty, locked or failed, and offers the next action. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <DotGrid />
      <View style={[styles.iconRing, tone === 'primary' && styles.primaryRing]}>
        <IconAvatar icon={icon} tone={tone} size={70} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  iconRing: {
    marginBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  primaryRing: { borderColor: colors.primaryBorder },
  message: { maxWidth: 290, marginBottom: spacing.sm },
});
