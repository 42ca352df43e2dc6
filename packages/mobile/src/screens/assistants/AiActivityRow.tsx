import { Column, IconAvatar, Row, spacing, Tag, Text, Touchable } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AiActivityResponse } from '../../data/api/generated';
import { formatRelativeTime } from '../../i18n/formats';

const OUTCOME_TONES = {
  failed: 'error',
  refused: 'error',
  proposed: 'ai',
  confirmed: 'primary',
  declined: 'neutral',
} as const;

export function AiActivityRow({ activity }: { activity: AiActivityResponse }): ReactNode {
  const { t } = useTranslation('assistants');
  const navigation = useNavigation();
  const { assistantLabel, kind, outcome, detail, threadId, createdAt } = activity;
  const content = (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconAvatar
        icon={assistantLabel ? KeyRound : Sparkles}
        tone={assistantLabel ? 'neutral' : 'ai'}
        size={36}
      />
      <Column flex>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="bodySmall">{t(`activity.kinds.${kind}`)}</Text>
          {outcome !== 'done' && (
            <Tag tone={OUTCOME_TONES[outcome]} label={t(`outcomes.${outcome}`)} />
          )}
        </Row>
        {detail !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
        <Text variant="caption" color="textTertiary">
          {assistantLabel ?? t('activity.builtIn')} · {formatRelativeTime(createdAt)}
        </Text>
      </Column>
    </Row>
  );
  return threadId ? (
    <Touchable onPress={() => navigation.navigate('Thread', { threadId })}>{content}</Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
