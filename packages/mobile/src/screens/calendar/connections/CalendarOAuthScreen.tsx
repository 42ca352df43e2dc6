import type { ReactNode } from 'react';
import { OAuthResultView } from '../../../components/OAuthResultView';
import { completeCalendarOAuth } from '../../../data/calendarConnections';
import type { RootScreenProps } from '../../../navigation/routes';

export function CalendarOAuthScreen({
  navigation,
  route,
}: RootScreenProps<'CalendarOAuth'>): ReactNode {
  return (
    <OAuthResultView
      params={route.params}
      completeFlow={completeCalendarOAuth}
      onConnected={() => navigation.popTo('CalendarConnections')}
    />
  );
}
