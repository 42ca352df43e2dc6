import { formatCount, IconAvatar, ListRow } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { VIEW_ICONS } from '../../components/threads/viewIcons';

interface NewslettersRowProps {
  unreadCount: number;
  onPress: () => void;
}

/** Leads from the inbox to the newsletters, which it does not list. */
export function NewslettersRow({ unreadCount, onPress }: NewslettersRowProps): ReactNode {
  const { t } = useTranslation('inbox');
  const countLabel = t('newCount', { count: unreadCount, number: formatCount(unreadCount) });
  return (
    <>
      <ListRow
        leading={<IconAvatar icon={VIEW_ICONS.newsletters} />}
        label={t('views.newsletters')}
        detail={countLabel}
        onPress={onPress}
      />
      <Divider />
    </>
  );
}
