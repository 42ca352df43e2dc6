import { showSnackbar } from '@courlis/ui';
import { t } from 'i18next';
import { type DealResponse, DealStage } from '../../data/api/generated';
import { moveDeal } from '../../data/deals';
import { getServices } from '../../runtime/services';

export function listStageOptions(): { value: DealStage; label: string }[] {
  return Object.values(DealStage).map((value) => ({ value, label: t(`pipeline:stages.${value}`) }));
}

export function moveDealWithUndo(deal: DealResponse, stage: DealStage, position = 0): void {
  moveDeal({ dealId: deal.id, stage, position });
  getServices().triggerHaptic(stage === 'won' ? 'success' : 'impact');
  if (stage !== deal.stage) {
    const onPress = (): void =>
      moveDeal({ dealId: deal.id, stage: deal.stage, position: deal.position });
    showSnackbar(t('pipeline:moved', { stage: t(`pipeline:stages.${stage}`) }), {
      action: { label: t('undo'), onPress },
    });
  }
}
