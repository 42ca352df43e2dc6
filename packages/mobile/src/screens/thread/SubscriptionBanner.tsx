import { Banner } from '@courlis/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VIEW_ICONS } from '../../components/threads/viewIcons';
import type { ThreadDetail } from '../../data/api/generated';
import { useUnsubscribeMutation } from '../../data/threadMessages';

export function SubscriptionBanner({ thread }: { thread: ThreadDetail }): ReactNode {
  const { t } = useTranslation('thread');
  const unsubscribe = useUnsubscribeMutation(thread.id);
  const { subscription } = thread;
  if (!subscription) {
    return null;
  }
  if (subscription.isUnsubscribed || unsubscribe.data?.webUrl === null) {
    return <Banner icon={BellOff} tone="primary" message={t('subscription.done')} />;
  }
  if (unsubscribe.isPending) {
    return <Banner icon={BellOff} tone="neutral" message={t('subscription.pending')} />;
  }
  return (
    <Banner
      icon={VIEW_ICONS.newsletters}
      tone="neutral"
      message={t('subscription.notice')}
      action={{
        label: t('subscription.unsubscribe'),
        onPress: () => unsubscribe.mutate(subscription.messageId),
      }}
    />
  );
}
