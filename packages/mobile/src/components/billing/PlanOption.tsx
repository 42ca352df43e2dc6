import { Card, colors, Column, Icon, Row, spacing, Tag, Text, Touchable } from '@courlis/ui';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlanOffer } from '../../runtime/services';

interface PlanOptionProps {
  offer: PlanOffer;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ offer, isCurrent, isSelected, onPress }: PlanOptionProps): ReactNode {
  const { t } = useTranslation('billing');
  const summaryKey = offer.features.includes('receptionist')
    ? 'summaryWithReceptionist'
    : 'summary';
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <Row gap="md">
          <Icon
            source={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'primary' : 'textTertiary'}
          />
          <Column flex>
            <Row gap="sm" wrap>
              <Text variant="heading">{t(`plans.${offer.tier}`)}</Text>
              {isCurrent && <Tag label={t('currentPlan')} tone="primary" />}
            </Row>
            <Text variant="caption" color="textSecondary">
              {t(summaryKey, { count: offer.mailboxLimit })}
            </Text>
          </Column>
          {offer.price !== null && (
            <Column align="flex-end">
              <Text variant="figureLarge">{offer.price}</Text>
              <Text variant="caption" color="textSecondary">
                {t('perMonth')}
              </Text>
            </Column>
          )}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  selected: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryFill },
});
