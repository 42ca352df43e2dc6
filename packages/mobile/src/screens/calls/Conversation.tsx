import { colors, Column, radius, spacing, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CallTurn } from '../../data/api/generated';

export function Conversation({ turns }: { turns: CallTurn[] }): ReactNode {
  const { t } = useTranslation('receptionist');
  return (
    <Column gap="sm" aria-live="polite">
      {turns.map(({ speaker, text }, index) => (
        <Column key={index} accessible gap="xs" style={[styles.bubble, styles[speaker]]}>
          <Text variant="label" color={speaker === 'receptionist' ? 'ai' : 'textSecondary'}>
            {t(`calls.speakers.${speaker}`)}
          </Text>
          <Text selectable variant="bodySmall" color="textBody">
            {/^[\d*#]$/.test(text) ? t('calls.keyPress', { key: text }) : text}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', padding: spacing.md, borderRadius: radius.card },
  receptionist: { alignSelf: 'flex-start', backgroundColor: colors.aiFill },
  caller: { alignSelf: 'flex-end', backgroundColor: colors.surfaceOverlay },
});
