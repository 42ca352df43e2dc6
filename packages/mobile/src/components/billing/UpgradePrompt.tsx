import { Button, Column, IconAvatar, Row, Sheet, Text } from '@courlis/ui';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  hideUpgradePrompt,
  type UpgradeReason,
  useUpgradePromptReason,
} from '../../data/upgradePrompt';
import { PlanPicker } from './PlanPicker';

function UpgradeSheet({ reason }: { reason: UpgradeReason }): ReactNode {
  const { t } = useTranslation(['billing', 'settings']);
  const [isChoosingPlan, setIsChoosingPlan] = useState(false);
  return (
    <Sheet
      visible
      title={t(isChoosingPlan ? 'choosePlan' : `prompt.${reason}.title`)}
      onClose={hideUpgradePrompt}
    >
      {isChoosingPlan ? (
        <PlanPicker onActivated={hideUpgradePrompt} />
      ) : (
        <>
          <Row gap="md" align="flex-start">
            <IconAvatar icon={Lock} tone="primary" />
            <Text color="textSecondary" flex>
              {t(`prompt.${reason}.message`)}
            </Text>
          </Row>
          <Column gap="xs">
            <Button
              label={t('seePlans')}
              variant="primary"
              size="large"
              onPress={() => setIsChoosingPlan(true)}
            />
            <Button label={t('settings:notNow')} variant="text" onPress={hideUpgradePrompt} />
          </Column>
        </>
      )}
    </Sheet>
  );
}

/** The purchase happens in this sheet, so the screen or sheet beneath keeps its state. */
export function UpgradePrompt(): ReactNode {
  const reason = useUpgradePromptReason();
  return reason && <UpgradeSheet reason={reason} />;
}
