import {
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  SettingsSkeleton,
} from '@courlis/ui';
import Info from 'lucide-react-native/icons/info';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { updateReceptionistBodyTransferRulesMax } from '../../data/api/generatedSchemas';
import { useReceptionistQuery } from '../../data/receptionist';
import { formatPhoneNumber, formatWeekday } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';

export function TransferRulesScreen({ navigation }: RootScreenProps<'TransferRules'>): ReactNode {
  const { t } = useTranslation('receptionist');
  const query = useReceptionistQuery();
  const rules = query.data?.transferRules ?? [];
  const openRule = (ruleIndex: number): void =>
    navigation.navigate('TransferRule', { rules, ruleIndex });
  const addAction = {
    icon: Plus,
    label: t('transfers.add'),
    onPress: () => openRule(rules.length),
  };
  const canAddMore = rules.length > 0 && rules.length < updateReceptionistBodyTransferRulesMax;
  return (
    <Screen
      header={
        <StackHeader title={t('transfers.title')}>
          {canAddMore && <IconButton {...addAction} />}
        </StackHeader>
      }
    >
      <OfflineBanner />
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {() =>
          rules.length === 0 ? (
            <EmptyState
              icon={PhoneForwarded}
              title={t('transfers.emptyTitle')}
              message={t('transfers.emptyMessage')}
              action={addAction}
            />
          ) : (
            <ScrollContent>
              <ListGroup>
                {rules.map(({ condition, number, topic, weekdays, start, end }, index) => (
                  <ListRow
                    key={index}
                    icon={PhoneForwarded}
                    label={t(`transfers.summaries.${condition}`, {
                      topic,
                      start,
                      end,
                      days: weekdays.map((weekday) => formatWeekday(weekday, 'EEE')).join(', '),
                    })}
                    description={formatPhoneNumber(number)}
                    onPress={() => openRule(index)}
                  />
                ))}
              </ListGroup>
              <Footnote icon={Info} text={t('transfers.footnote')} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
