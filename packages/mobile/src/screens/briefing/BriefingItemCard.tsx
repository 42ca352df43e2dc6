import { Avatar, Button, Card, Column, IconButton, Row, Tag, Text, Touchable } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreBadge } from '../../components/ScoreBadge';
import type { BriefingItemResponse } from '../../data/api/generated';

interface BriefingItemCardProps {
  item: BriefingItemResponse;
  onClose: (state: 'done' | 'dismissed') => void;
}

export function BriefingItemCard({ item, onClose }: BriefingItemCardProps): ReactNode {
  const { t } = useTranslation(['today', 'followUps']);
  const navigation = useNavigation();
  const { kind, threadId, dealId } = item;

  function openItem(): void {
    if (threadId) {
      navigation.navigate('Thread', { threadId });
    } else if (dealId) {
      navigation.navigate('Deal', { dealId });
    }
  }

  function startAction(): void {
    if (kind === 'overdue_follow_up') {
      navigation.navigate('Tabs', { screen: 'Today', params: { section: 'followUps' } });
    } else if (threadId) {
      navigation.navigate('Compose', { threadId });
    } else {
      openItem();
    }
  }

  return (
    <Card>
      <Touchable onPress={openItem}>
        <Row gap="md" align="flex-start">
          <Avatar name={item.contactName} />
          <Column flex>
            <Row gap="sm" align="flex-start">
              <Text variant="bodyStrong" flex>
                {item.action}
              </Text>
              {kind === 'hot_thread' && <ScoreBadge score={item.intentScore} />}
              {kind === 'overdue_follow_up' && (
                <Tag tone="warning" label={t('followUps:overdue')} />
              )}
            </Row>
            <Text variant="caption" color="textSecondary">
              {item.reason}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Row gap="sm">
        <Button
          flex
          variant="tonal"
          size="small"
          label={t(`briefing.actions.${kind}`)}
          onPress={startAction}
        />
        <Button
          size="small"
          icon={Check}
          label={t('briefing.done')}
          onPress={() => onClose('done')}
        />
        <IconButton
          outlined
          size="small"
          icon={X}
          label={t('briefing.dismiss')}
          onPress={() => onClose('dismissed')}
        />
      </Row>
    </Card>
  );
}
