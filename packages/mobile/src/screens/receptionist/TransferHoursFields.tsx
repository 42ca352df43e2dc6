import { Chip, FieldError, ListGroup, Row } from '@courlis/ui';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TimeOfDayRow } from '../../components/TimeOfDayRow';
import type { TransferRule } from '../../data/api/generated';
import { formatWeekday, WEEKDAYS } from '../../i18n/formats';

export function TransferHoursFields({ control }: { control: Control<TransferRule> }): ReactNode {
  const { t } = useTranslation('receptionist');
  const { field: weekdays, fieldState } = useController({ control, name: 'weekdays' });
  const { field: start } = useController({ control, name: 'start' });
  const { field: end } = useController({ control, name: 'end' });
  const isSelected = (weekday: number): boolean => weekdays.value.includes(weekday);

  function toggleWeekday(toggledWeekday: number): void {
    weekdays.onChange(
      WEEKDAYS.filter((weekday) =>
        weekday === toggledWeekday ? !isSelected(weekday) : isSelected(weekday),
      ),
    );
  }

  return (
    <>
      <Row gap="xs">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, 'EEE').replace('.', '')}
            selected={isSelected(weekday)}
            onPress={() => toggleWeekday(weekday)}
            flex
          />
        ))}
      </Row>
      <ListGroup>
        <TimeOfDayRow label={t('transfers.start')} value={start.value} onChange={start.onChange} />
        <TimeOfDayRow label={t('transfers.end')} value={end.value} onChange={end.onChange} />
      </ListGroup>
      {fieldState.invalid && <FieldError message={t('transfers.invalidHours')} />}
    </>
  );
}
