import { Column, Icon, ListGroup, Row, Section, spacing, Text, useIsNarrow } from '@courlis/ui';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AllowanceKind, type Plan } from '../../data/api/generated';
import { formatNumber } from '../../i18n/formats';
import type { PlanOffer } from '../../runtime/services';

const ROW_NAMES = [
  'mailboxes',
  'tracking',
  'ai',
  'receptionist',
  ...Object.values(AllowanceKind),
] as const;

type RowName = (typeof ROW_NAMES)[number];

function getCellValue(offer: PlanOffer, rowName: RowName): number | boolean {
  switch (rowName) {
    case 'mailboxes':
      return offer.mailboxLimit;
    case 'tracking':
    case 'ai':
      return offer.features.includes('write');
    case 'receptionist':
      return offer.features.includes('receptionist');
    default:
      return offer.allowances.find(({ kind }) => kind === rowName)?.limit || false;
  }
}

interface CellProps {
  offer: PlanOffer;
  rowName: RowName;
  isSelected: boolean;
}

function Cell({ offer, rowName, isSelected }: CellProps): ReactNode {
  const { t } = useTranslation('billing');
  const cellStyle = useIsNarrow() ? styles.narrowCell : styles.cell;
  const value = getCellValue(offer, rowName);
  const color = isSelected ? 'primary' : 'textSecondary';
  const isAmount = typeof value === 'number';
  const text = isAmount ? formatNumber(value) : t(value ? 'included' : 'notIncluded');
  return (
    <Column
      accessible
      role="img"
      aria-label={`${t(`plans.${offer.tier}`)}, ${text}`}
      align="center"
      style={cellStyle}
    >
      {isAmount ? (
        <Text variant="figure" color={color}>
          {text}
        </Text>
      ) : (
        <Icon source={value ? Check : Minus} size={16} color={color} />
      )}
    </Column>
  );
}

export function PlanComparison({
  offers,
  selectedTier,
}: {
  offers: PlanOffer[];
  selectedTier: Plan;
}): ReactNode {
  const { t } = useTranslation('billing');
  const cellStyle = useIsNarrow() ? styles.narrowCell : styles.cell;
  return (
    <Section title={t('compare')} footnote={t('compareFootnote')}>
      <ListGroup>
        <Row aria-hidden justify="flex-end" style={styles.row}>
          {offers.map(({ tier }) => (
            <Text
              key={tier}
              variant="figureSmall"
              color={tier === selectedTier ? 'primary' : 'textTertiary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={cellStyle}
            >
              {t(`plans.${tier}`)}
            </Text>
          ))}
        </Row>
        {ROW_NAMES.map((rowName) => (
          <Row key={rowName} style={styles.row}>
            <Text variant="caption" color="textBody" flex>
              {t(`features.${rowName}`)}
            </Text>
            {offers.map((offer) => (
              <Cell
                key={offer.tier}
                offer={offer}
                rowName={rowName}
                isSelected={offer.tier === selectedTier}
              />
            ))}
          </Row>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, padding: spacing.sm, paddingLeft: spacing.lg },
  cell: { width: 56 },
  narrowCell: { width: 46 },
});
