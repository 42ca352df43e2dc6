import { SelectRow, ToggleRow } from '@courlis/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftContent } from '../../data/compose/draftStore';
import { FOLLOW_UP_DELAYS_DAYS } from '../../data/followUps';

export function FollowUpRow(): ReactNode {
  const { t } = useTranslation('followUps');
  const { control } = useFormContext<DraftContent>();
  const { field: toggleField } = useController({ control, name: 'scheduleFollowUp' });
  const { field: delayField } = useController({ control, name: 'followUpDelayDays' });
  return (
    <>
      <ToggleRow
        icon={Clock}
        label={t('rule.title')}
        value={toggleField.value}
        onChange={toggleField.onChange}
      />
      {toggleField.value && (
        <SelectRow<number>
          icon={CalendarClock}
          label={t('rule.delayLabel')}
          options={FOLLOW_UP_DELAYS_DAYS.map((days) => ({
            value: days,
            label: t('rule.delayOption', { days }),
          }))}
          value={delayField.value ?? FOLLOW_UP_DELAYS_DAYS[0]}
          onChange={delayField.onChange}
        />
      )}
    </>
  );
}
