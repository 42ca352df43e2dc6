import {
  Banner,
  type IconSource,
  ListGroup,
  Screen,
  ScrollContent,
  Section,
  SettingsSkeleton,
  ToggleRow,
} from '@courlis/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionCard } from '../../components/NotificationOffer';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { NotificationCategory } from '../../data/api/generated';
import { useNotificationPermission } from '../../data/notifications/permission';
import { useNotificationPreferences } from '../../data/notifications/preferences';
import { getServices } from '../../runtime/services';
import { type PreferencesProps, QuietHoursSection } from './QuietHoursSection';

const CATEGORY_ICONS: Record<NotificationCategory, IconSource> = {
  new_mail: Mail,
  opens: Eye,
  hot_leads: Flame,
  calls: Phone,
  bookings: CalendarCheck,
  briefing: Sunrise,
  follow_ups: Clock,
  meetings: CalendarClock,
};

const CATEGORY_GROUPS = {
  reminders: ['briefing', 'follow_ups', 'meetings'],
  alerts: ['new_mail', 'opens', 'hot_leads', 'calls', 'bookings'],
} as const;

function CategorySection({
  group,
  preferences,
  onChange,
}: PreferencesProps & { group: keyof typeof CATEGORY_GROUPS }): ReactNode {
  const { t } = useTranslation('notifications');

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean): void {
    const otherCategories = preferences.mutedCategories.filter((muted) => muted !== category);
    onChange({
      ...preferences,
      mutedCategories: isEnabled ? otherCategories : [...otherCategories, category],
    });
  }

  return (
    <Section title={t(`groups.${group}.title`)} footnote={t(`groups.${group}.footnote`)}>
      <ListGroup>
        {CATEGORY_GROUPS[group].map((category) => (
          <ToggleRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`categories.${category}`)}
            value={!preferences.mutedCategories.includes(category)}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const permission = useNotificationPermission();
  const { query, save } = useNotificationPreferences();
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {(preferences) => (
          <ScrollContent>
            {permission === 'undetermined' && <NotificationPermissionCard />}
            {permission === 'denied' && (
              <Banner
                icon={BellOff}
                message={t('permission.denied')}
                action={{
                  label: t('permission.openSettings'),
                  onPress: () => getServices().push.openSettings(),
                }}
              />
            )}
            <CategorySection group="reminders" preferences={preferences} onChange={save} />
            <CategorySection group="alerts" preferences={preferences} onChange={save} />
            <QuietHoursSection preferences={preferences} onChange={save} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
