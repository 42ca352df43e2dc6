import { Card, Column, Icon, Row, Text } from '@courlis/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../data/apiError';

type ConnectionStep = 'dns' | 'connect' | 'tls' | 'auth' | 'smtp';

const ROW_STEPS = ['dns', 'tls', 'auth', 'smtp'] as const;

const APPEARANCES = {
  passed: { icon: CircleCheck, iconColor: 'primary', textColor: 'text' },
  failed: { icon: CircleX, iconColor: 'error', textColor: 'text' },
  pending: { icon: CircleDashed, iconColor: 'textTertiary', textColor: 'textTertiary' },
} as const;

interface StepRowProps {
  state: keyof typeof APPEARANCES;
  title: string;
  step: ConnectionStep;
  advice?: string;
}

function StepRow({ state, title, step, advice }: StepRowProps): ReactNode {
  const { icon, iconColor, textColor } = APPEARANCES[state];
  return (
    <Row gap="md" align="flex-start" accessible role={advice ? 'alert' : undefined}>
      <Icon source={icon} color={iconColor} />
      <Column gap="xs" flex>
        <Row gap="sm">
          <Text color={textColor} flex>
            {title}
          </Text>
          <Text variant="label">{step}</Text>
        </Row>
        {advice ? (
          <Text variant="caption" color="textSecondary">
            {advice}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

/** The steps of a failed connection test, given the `details` of its error. */
export function ConnectionSteps({ details }: Pick<ApiError, 'details'>): ReactNode {
  const { t } = useTranslation('mailboxes');
  const failedStep = details.step as ConnectionStep;
  const cause = (details.smtpStep ?? failedStep) as ConnectionStep;
  // Opening and securing the connection share one row.
  const failedIndex = ROW_STEPS.indexOf(failedStep === 'connect' ? 'tls' : failedStep);
  return (
    <Card>
      {ROW_STEPS.map((step, index) => {
        if (index === failedIndex) {
          return (
            <StepRow
              key={step}
              state="failed"
              step={failedStep}
              title={t(`steps.failed.${failedStep}`)}
              advice={t(`steps.advice.${cause}`)}
            />
          );
        }
        const state = index < failedIndex ? 'passed' : 'pending';
        return <StepRow key={step} state={state} step={step} title={t(`steps.${state}.${step}`)} />;
      })}
    </Card>
  );
}
