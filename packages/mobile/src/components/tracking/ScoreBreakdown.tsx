import { Column, Row, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoreComponentResponse } from '../../data/api/generated';

function ComponentRow({ component }: { component: ScoreComponentResponse }): ReactNode {
  const { t } = useTranslation('tracking');
  const { factor, count, halfWeightCount, points, reason } = component;
  return (
    <Row accessible gap="md" align="flex-start">
      <Column flex>
        <Text variant="bodySmall" color="textSecondary">
          {t(`factors.${factor}`, { count })}
        </Text>
        {reason ? (
          <Text variant="caption" color="ai">
            {reason}
          </Text>
        ) : null}
        {halfWeightCount > 0 && (
          <Text variant="caption" color="textTertiary">
            {t('score.halfWeight', { count: halfWeightCount })}
          </Text>
        )}
      </Column>
      <Text variant="figure" color={points < 0 ? 'error' : 'primary'}>
        {points < 0 ? `−${-points}` : `+${points}`}
      </Text>
    </Row>
  );
}

export function ScoreBreakdown({
  components,
}: {
  components: ScoreComponentResponse[];
}): ReactNode {
  const { t } = useTranslation('tracking');
  return (
    <Column gap="sm">
      {components.length === 0 && (
        <Text variant="bodySmall" color="textTertiary">
          {t('score.empty')}
        </Text>
      )}
      {components.map((component) => (
        <ComponentRow key={component.factor} component={component} />
      ))}
    </Column>
  );
}
