import { Banner } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalDrafts } from '../../data/compose/draftStore';
import { needsAttention, useOutbox } from '../../data/outbox';

/** Tells the user about mail that they may believe was sent. */
export function OutboxBanner(): ReactNode {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const { items } = useOutbox();
  const refusedCount = useLocalDrafts().filter(({ refusal }) => refusal).length;
  const failedCount = items.filter(needsAttention).length;
  const waitingCount = items.filter(
    ({ delivery, status }) => !delivery || status === 'retrying',
  ).length;
  const action = {
    label: t('outbox.view'),
    onPress: () => navigation.navigate(refusedCount > 0 ? 'Drafts' : 'Outbox'),
  };

  if (refusedCount + failedCount > 0) {
    return (
      <Banner
        inset
        tone="error"
        icon={TriangleAlert}
        message={t('outbox.failedBanner', { count: refusedCount || failedCount })}
        action={action}
      />
    );
  }
  return (
    waitingCount > 0 && (
      <Banner
        inset
        icon={Clock}
        message={t('outbox.queuedBanner', { count: waitingCount })}
        action={action}
      />
    )
  );
}
