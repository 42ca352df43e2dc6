import { Banner } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarConnectionListQuery } from '../../../data/calendarConnections';

export function ConnectionProblemBanner(): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const connection = useCalendarConnectionListQuery().data?.find(
    ({ status }) => status === 'auth_error' || status === 'unreachable',
  );
  return (
    connection && (
      <Banner
        icon={TriangleAlert}
        message={t('connections.problem', { account: connection.account })}
        action={{
          label: t('connections.review'),
          onPress: () => navigation.navigate('CalendarConnections'),
        }}
        inset
      />
    )
  );
}
