import { IconButton, ListGroup, ListRow, Section } from '@courlis/ui';
import { addDays, parseISO, startOfToday } from 'date-fns';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerTrigger } from '../../components/PickerTrigger';
import { formatIsoDate, formatLongDay } from '../../i18n/formats';

export function DaysOffSection({
  daysOff,
  onChange,
}: {
  daysOff: string[];
  onChange: (daysOff: string[]) => void;
}): ReactNode {
  const { t } = useTranslation('booking');
  const today = startOfToday();
  const upcomingDays = daysOff.filter((day) => parseISO(day) >= today);
  const lastDay = upcomingDays.at(-1);
  return (
    <Section title={t('daysOff.title')} footnote={t('daysOff.hint')}>
      <ListGroup>
        {upcomingDays.map((day) => {
          const label = formatLongDay(parseISO(day));
          const removeDay = (): void => onChange(upcomingDays.filter((other) => other !== day));
          return (
            <ListRow
              key={day}
              label={label}
              trailing={
                <IconButton
                  icon={X}
                  size="small"
                  label={t('daysOff.remove', { day: label })}
                  onPress={removeDay}
                />
              }
            />
          );
        })}
        <PickerTrigger
          title={t('daysOff.add')}
          mode="date"
          value={addDays(lastDay ? parseISO(lastDay) : today, 1)}
          minimumDate={today}
          onConfirm={(date) =>
            onChange([...new Set([...upcomingDays, formatIsoDate(date)])].sort())
          }
        >
          {(openPicker) => (
            <ListRow icon={Plus} label={t('daysOff.add')} chevron={false} onPress={openPicker} />
          )}
        </PickerTrigger>
      </ListGroup>
    </Section>
  );
}
