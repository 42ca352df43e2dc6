import { Card, colors, Column, Icon, Row, spacing, Text } from '@courlis/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LetterResponse, LetterStatus } from '../../data/api/generated';
import { formatDayAndTime } from '../../i18n/formats';
import { STATUS_TONES } from './letterFormats';

const REMAINING_STATUSES: Partial<Record<LetterStatus, LetterStatus[]>> = {
  submitted: ['posted', 'delivered'],
  posted: ['delivered'],
};

/** `at` is undefined for a step that is still to come. */
interface TimelineStep {
  status: LetterStatus;
  at?: string;
}

function StepIcon({ status, at }: TimelineStep): ReactNode {
  if (!at) {
    return <Icon source={CircleDashed} color="textTertiary" />;
  }
  const isFailure = STATUS_TONES[status] === 'error';
  return (
    <Icon source={isFailure ? CircleX : CircleCheck} color={isFailure ? 'error' : 'primary'} />
  );
}

export function StatusTimeline({ letter }: { letter: LetterResponse }): ReactNode {
  const { t } = useTranslation('letters');
  const remainingSteps = (REMAINING_STATUSES[letter.status] ?? []).map((status) => ({ status }));
  const steps: TimelineStep[] = [...letter.statusChanges, ...remainingSteps];
  return (
    <Card>
      <View>
        {steps.map((step) => {
          const isLast = step === steps.at(-1);
          return (
            <Row key={step.status} gap="md" align="stretch" accessible>
              <Column align="center">
                <StepIcon {...step} />
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column flex style={!isLast && styles.stepText}>
                <Text variant="bodyStrong" color={step.at ? 'text' : 'textTertiary'}>
                  {t(`statuses.${step.status}`)}
                </Text>
                <Text variant="caption" color="textTertiary">
                  {step.at ? formatDayAndTime(step.at) : t('detail.upcomingStep')}
                </Text>
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  connector: {
    flex: 1,
    width: 1,
    marginVertical: spacing.xs,
    backgroundColor: colors.borderStrong,
  },
  stepText: { paddingBottom: spacing.lg },
});
