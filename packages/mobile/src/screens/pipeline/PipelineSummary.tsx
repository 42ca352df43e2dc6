import { colors, Column, radius, Row, SCREEN_MARGIN, spacing, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { DealStage, StageSummary } from '../../data/api/generated';
import { sumByCurrency } from '../../data/money';
import { formatTotals } from '../../i18n/formats';

export const STAGE_FILLS: Record<DealStage, ViewStyle> = {
  new: { backgroundColor: colors.textAccent, opacity: 0.3 },
  contacted: { backgroundColor: colors.textAccent, opacity: 0.5 },
  qualified: { backgroundColor: colors.textAccent, opacity: 0.75 },
  proposal: { backgroundColor: colors.textAccent },
  won: { backgroundColor: colors.primary },
  lost: { backgroundColor: colors.error, opacity: 0.7 },
};

export function PipelineSummary({ stages }: { stages: StageSummary[] }): ReactNode {
  const { t } = useTranslation('pipeline');
  const visibleStages = stages.filter(({ stage, dealCount }) => stage !== 'lost' && dealCount > 0);
  const openStages = visibleStages.filter(({ stage }) => stage !== 'won');
  const openValue = formatTotals(sumByCurrency(openStages.flatMap(({ totals }) => totals)));
  const openCount = openStages.reduce((sum, { dealCount }) => sum + dealCount, 0);
  const wonValue = formatTotals(stages.find(({ stage }) => stage === 'won')?.totals ?? []);
  return (
    <Column gap="xs" style={styles.summary}>
      <Row align="baseline" wrap style={styles.figures}>
        {openValue ? <Text variant="heading">{openValue}</Text> : null}
        <Text variant="caption" color="textSecondary" style={styles.count}>
          {t('openDeals', { count: openCount })}
        </Text>
        {wonValue ? (
          <Text variant="figureSmall" color="primary">
            {t('wonValue', { value: wonValue })}
          </Text>
        ) : null}
      </Row>
      <Row aria-hidden gap="xs">
        {visibleStages.map(({ stage, dealCount }) => (
          <View key={stage} style={[styles.segment, STAGE_FILLS[stage], { flex: dealCount }]} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
  figures: { columnGap: spacing.sm },
  count: { flexGrow: 1 },
  segment: { minWidth: 6, height: 6, borderRadius: radius.round },
});
