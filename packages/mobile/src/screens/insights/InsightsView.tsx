import { Button, Card, Chip, ListGroup, ListRow, Row, ScrollContent, Text } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { format, isThisMonth, parseISO } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import type { DealStage, InsightsResponse, MoneyTotal } from '../../data/api/generated';
import { useInsightsQuery } from '../../data/deals';
import { formatMoney, formatNumber } from '../../i18n/formats';
import { STAGE_FILLS } from '../pipeline/PipelineSummary';
import { BarChart, ColumnChart, RateRing } from './charts';

function Rates({ insights: { stages, mail } }: { insights: InsightsResponse }): ReactNode {
  const { t } = useTranslation('insights');
  const countDeals = (stage: DealStage): number =>
    stages.find((summary) => summary.stage === stage)?.dealCount ?? 0;
  const rates = [
    { name: 'win', count: countDeals('won'), total: countDeals('won') + countDeals('lost') },
    { name: 'open', count: mail.openedMessageCount, total: mail.trackedMessageCount },
    { name: 'reply', count: mail.answeredThreadCount, total: mail.writtenThreadCount },
  ] as const;
  return (
    <ListGroup>
      {rates.map(({ name, count, total }) => (
        <ListRow
          key={name}
          leading={<RateRing count={count} total={total} />}
          label={t(`rates.${name}.title`)}
          description={t(`rates.${name}.basis`, {
            part: formatNumber(count),
            total: formatNumber(total),
          })}
        />
      ))}
    </ListGroup>
  );
}

function ValueCharts({ insights }: { insights: InsightsResponse }): ReactNode {
  const { t } = useTranslation(['insights', 'pipeline']);
  const navigation = useNavigation();
  const currencies = [
    ...new Set(insights.stages.flatMap(({ totals }) => totals.map((total) => total.currency))),
  ];
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const currency = selectedCurrency ?? currencies[0];
  if (!currency) {
    return (
      <>
        <Text color="textTertiary" align="center">
          {t('noDeals')}
        </Text>
        <Button label={t('pipeline:newDeal')} onPress={() => navigation.navigate('NewDeal')} />
      </>
    );
  }
  const getAmount = (totals: MoneyTotal[]): string =>
    totals.find((total) => total.currency === currency)?.value ?? '0';
  const monthItems = insights.wonByMonth.map(({ month, totals }) => ({
    label: format(parseISO(month), 'MMM'),
    value: Number(getAmount(totals)),
    valueText: formatNumber(Number(getAmount(totals))),
    fill: isThisMonth(parseISO(month)) ? STAGE_FILLS.won : undefined,
  }));
  const stageItems = insights.stages.map(({ stage, totals }) => ({
    label: t(`pipeline:stages.${stage}`),
    value: Number(getAmount(totals)),
    valueText: formatMoney(getAmount(totals), currency),
    fill: STAGE_FILLS[stage],
  }));
  return (
    <>
      {currencies.length > 1 && (
        <Row gap="sm" wrap>
          {currencies.map((code) => (
            <Chip
              key={code}
              label={code}
              selected={code === currency}
              onPress={() => setSelectedCurrency(code)}
            />
          ))}
        </Row>
      )}
      <Card>
        <Text role="heading" variant="label">
          {t('wonPerMonth', { currency })}
        </Text>
        <ColumnChart items={monthItems} />
      </Card>
      <Card>
        <Text role="heading" variant="label">
          {t('valueByStage')}
        </Text>
        <BarChart items={stageItems} />
      </Card>
    </>
  );
}

export function InsightsView(): ReactNode {
  const query = useInsightsQuery();
  return (
    <QueryView query={query}>
      {(insights) => (
        <ScrollContent>
          <Rates insights={insights} />
          <ValueCharts insights={insights} />
        </ScrollContent>
      )}
    </QueryView>
  );
}
