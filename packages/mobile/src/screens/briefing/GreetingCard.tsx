import { AiCard, fonts, MIN_TOUCH_SIZE, Row, Text, Touchable } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { format, isToday } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePipelineQuery } from '../../data/deals';
import { useUpcomingEventsQuery } from '../../data/events';
import { sumByCurrency } from '../../data/money';
import { useUserQuery } from '../../data/user';
import { formatTotals } from '../../i18n/formats';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getDayPeriod(date: Date): 'morning' | 'afternoon' | 'evening' {
  if (date.getHours() >= EVENING_START_HOUR) {
    return 'evening';
  }
  return date.getHours() >= AFTERNOON_START_HOUR ? 'afternoon' : 'morning';
}

function useOpenDealTotal(): string | undefined {
  const totals = usePipelineQuery({ limit: 1 })
    .data?.columns.filter(({ stage }) => stage !== 'won' && stage !== 'lost')
    .flatMap((column) => column.totals);
  return totals && (formatTotals(sumByCurrency(totals)) || '0');
}

interface FigureProps {
  value: string | number | undefined;
  label: string;
  onPress: () => void;
}

function Figure({ value = '–', label, onPress }: FigureProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.figure}>
      <Text variant="heading">{value}</Text>
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

export function GreetingCard({ hotLeadCount }: { hotLeadCount: number }): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const firstName = useUserQuery().data?.name.split(' ')[0];
  const openDealTotal = useOpenDealTotal();
  const meetingCount = useUpcomingEventsQuery().data?.filter(
    ({ start, allDay }) => !allDay && isToday(start),
  ).length;
  const now = new Date();
  return (
    <AiCard label={format(now, 'EEEE d MMMM')}>
      <Text role="heading" variant="title">
        {t(`greeting.${getDayPeriod(now)}`)}
        {firstName ? t('greeting.separator') : ''}
        <Text variant="title" color="textAccent" style={styles.name}>
          {firstName}
        </Text>
      </Text>
      <Row gap="sm" align="flex-start" wrap>
        <Figure
          value={hotLeadCount}
          label={t('figures.hotLeads', { count: hotLeadCount })}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Inbox', params: { filter: 'hot' } })
          }
        />
        <Figure
          value={meetingCount}
          label={t('figures.meetings', { count: meetingCount ?? 0 })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
        />
        <Figure
          value={openDealTotal}
          label={t('figures.openDeals')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Pipeline', params: { section: 'deals' } })
          }
        />
      </Row>
    </AiCard>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: fonts.displayItalic },
  figure: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
});
