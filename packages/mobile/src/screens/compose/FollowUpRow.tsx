import { ToggleRow } from '@courlis/ui';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftContent } from '../../data/compose/draftStore';

export function FollowUpRow(): ReactNode {
  const { t } = useTranslation('followUps');
  const { field } = useController<DraftContent, 'scheduleFollowUp'>({ name: 'scheduleFollowUp' });
  return (
    <ToggleRow
      icon={Clock}
      label={t('rule.title')}
      detail={field.value ? t('rule.defaultDelay') : undefined}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
