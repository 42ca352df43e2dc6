import { AiCard, Card, colors, Row, spacing, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FollowUpResponse } from '../../data/api/generated';

/** The whole text that will be sent, in the indigo frame when a model wrote it. */
export function FollowUpDraft({ followUp }: { followUp: FollowUpResponse }): ReactNode {
  const { t } = useTranslation('followUps');
  const attempt = (
    <Text variant="figureSmall" color="textTertiary">
      {t('attempt', { attempt: followUp.attempt })}
    </Text>
  );
  const body = (
    <Text variant="bodySmall" color="textBody">
      {followUp.draftBody.replace(/\n+/g, '\n')}
    </Text>
  );
  if (followUp.draftAuthor === 'ai') {
    return (
      <AiCard label={t('draft')} accessory={attempt}>
        {body}
      </AiCard>
    );
  }
  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="label" flex>
          {t('draft')}
        </Text>
        {attempt}
      </Row>
      {body}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, backgroundColor: colors.background },
});
