import { SelectSheet } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DealResponse } from '../../data/api/generated';
import { listStageOptions, moveDealWithUndo } from './stageChanges';

export function MoveDealSheet({
  deal,
  onClose,
}: {
  deal: DealResponse;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('pipeline');
  return (
    <SelectSheet
      visible
      title={t('moveTo')}
      options={listStageOptions()}
      value={deal.stage}
      onChange={(stage) => moveDealWithUndo(deal, stage)}
      onClose={onClose}
    />
  );
}
