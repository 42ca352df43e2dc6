import {
  Banner,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  type SelectOption,
  SelectRow,
  SettingsSkeleton,
  ToggleRow,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { BookingPageResponse } from '../../data/api/generated';
import { useAllowance, useHasFeature } from '../../data/billing';
import { useBookingPageQuery, useUpdateBookingPageMutation } from '../../data/bookingPage';
import { showUpgradePrompt } from '../../data/upgradePrompt';
import { useUserQuery } from '../../data/user';
import { BookingLinkCard } from './BookingLinkCard';
import { DaysOffSection } from './DaysOffSection';
import { getTimezoneCity } from './freeTimes';
import { summarizeWeeklyHours } from './weeklyHours';

const SLOT_MINUTES = [15, 20, 30, 45, 60, 90, 120];
const BUFFER_MINUTES = [0, 5, 10, 15, 30, 60];
const NOTICE_MINUTES = [0, 1, 2, 4, 12, 24, 48, 72].map((hours) => hours * 60);

function formatMinutes(minutes: number): string {
  if (minutes === 0) {
    return i18next.t('booking:none');
  }
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;
}

/** Returns a `SelectRow`'s value and options, among them a saved value that is not a preset. */
function getDurationProps(
  presets: number[],
  value: number,
): { value: number; options: SelectOption<number>[] } {
  const values = [...new Set([...presets, value])].sort((first, second) => first - second);
  return {
    value,
    options: values.map((minutes) => ({ value: minutes, label: formatMinutes(minutes) })),
  };
}

function BookingSettings({ page }: { page: BookingPageResponse }): ReactNode {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { mutate: updatePage } = useUpdateBookingPageMutation();
  const timezone = useUserQuery().data?.timezone;
  const smsAllowance = useAllowance('sms');
  const hasPlan = useHasFeature('write');
  const { slug, url, weeklyHours, isSmsAvailable } = page;
  return (
    <ScrollContent>
      {!hasPlan && (
        <Banner
          icon={Lock}
          message={t('planExpired')}
          action={{ label: t('seePlans'), onPress: () => showUpgradePrompt('expired') }}
        />
      )}
      <BookingLinkCard page={page} onToggle={(enabled) => updatePage({ enabled })} />
      <Section
        title={t('meetings')}
        footnote={
          isSmsAvailable && smsAllowance
            ? t('smsRemaining', { count: smsAllowance.remaining })
            : undefined
        }
      >
        <ListGroup>
          <ListRow
            icon={AtSign}
            label={t('address.title')}
            description={slug}
            onPress={() => navigation.navigate('BookingAddress', { slug, url })}
          />
          <SelectRow
            icon={Clock}
            label={t('slotLength')}
            {...getDurationProps(SLOT_MINUTES, page.slotMinutes)}
            onChange={(slotMinutes) => updatePage({ slotMinutes })}
          />
          <ToggleRow
            icon={Video}
            label={t('video')}
            description={t('videoHint')}
            value={page.hasVideo}
            onChange={(hasVideo) => updatePage({ hasVideo })}
          />
          <ToggleRow
            icon={MessageSquare}
            label={t('smsReminder')}
            description={t(isSmsAvailable ? 'smsReminderHint' : 'smsUnavailable')}
            disabled={!isSmsAvailable}
            value={page.smsReminder && isSmsAvailable}
            onChange={(smsReminder) => updatePage({ smsReminder })}
          />
        </ListGroup>
      </Section>
      <Section
        title={t('availability')}
        footnote={timezone && t('availabilityHint', { city: getTimezoneCity(timezone) })}
      >
        <ListGroup>
          <ListRow
            icon={CalendarClock}
            label={t('hours.title')}
            description={summarizeWeeklyHours(weeklyHours)}
            onPress={() => navigation.navigate('WeeklyHours', { weeklyHours })}
          />
          <SelectRow
            icon={Coffee}
            label={t('buffer')}
            {...getDurationProps(BUFFER_MINUTES, page.bufferMinutes)}
            onChange={(bufferMinutes) => updatePage({ bufferMinutes })}
          />
          <SelectRow
            icon={Hourglass}
            label={t('minimumNotice')}
            {...getDurationProps(NOTICE_MINUTES, page.minimumNoticeMinutes)}
            onChange={(minimumNoticeMinutes) => updatePage({ minimumNoticeMinutes })}
          />
        </ListGroup>
      </Section>
      <DaysOffSection daysOff={page.daysOff} onChange={(daysOff) => updatePage({ daysOff })} />
    </ScrollContent>
  );
}

export function BookingSettingsScreen(): ReactNode {
  const { t } = useTranslation('booking');
  const query = useBookingPageQuery();
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {(page) => <BookingSettings page={page} />}
      </QueryView>
    </Screen>
  );
}
