import {
  Chip,
  Column,
  FieldError,
  IconButton,
  ListGroup,
  Row,
  showSnackbar,
  spacing,
  Text,
  ToggleRow,
} from '@courlis/ui';
import { parse } from 'date-fns';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormScreen } from '../../components/FormScreen';
import { PickerTrigger } from '../../components/PickerTrigger';
import type { AvailabilityPeriod } from '../../data/api/generated';
import { useUpdateBookingPageMutation } from '../../data/bookingPage';
import { formatTime, formatWeekday, WEEKDAYS } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { arePeriodsOrdered, buildNextPeriod, END_OF_DAY } from './weeklyHours';

const MIDNIGHT = '00:00';

function TimeChip({
  title,
  time,
  onChange,
}: {
  title: string;
  time: string;
  onChange: (time: string) => void;
}): ReactNode {
  const value = parse(time === END_OF_DAY ? MIDNIGHT : time, 'HH:mm', new Date());
  return (
    <PickerTrigger
      title={title}
      mode="time"
      value={value}
      onConfirm={(date) => onChange(formatTime(date))}
    >
      {(openPicker) => <Chip label={time} onPress={openPicker} />}
    </PickerTrigger>
  );
}

interface WeekdayHoursProps {
  weekday: number;
  periods: AvailabilityPeriod[];
  onChange: (periods: AvailabilityPeriod[]) => void;
}

function WeekdayHours({ weekday, periods, onChange }: WeekdayHoursProps): ReactNode {
  const { t } = useTranslation('booking');
  const name = formatWeekday(weekday, 'EEEE');
  const nextPeriod = buildNextPeriod(weekday, periods.at(-1));
  const addPeriod = (): void => onChange(nextPeriod ? [...periods, nextPeriod] : periods);
  const updatePeriod = (target: AvailabilityPeriod, changes: Partial<AvailabilityPeriod>): void =>
    onChange(periods.map((period) => (period === target ? { ...period, ...changes } : period)));
  return (
    <Column role="group" aria-label={name}>
      <ToggleRow
        label={name}
        value={periods.length > 0}
        onChange={(isOpen) => (isOpen ? addPeriod() : onChange([]))}
      />
      {periods.map((period, index) => (
        <Row key={index} style={styles.period}>
          <Row gap="sm" flex>
            <TimeChip
              title={t('hours.from')}
              time={period.start}
              onChange={(start) => updatePeriod(period, { start })}
            />
            <Text color="textTertiary">–</Text>
            <TimeChip
              title={t('hours.until')}
              time={period.end}
              onChange={(end) => updatePeriod(period, { end: end === MIDNIGHT ? END_OF_DAY : end })}
            />
          </Row>
          {index === 0 ? (
            <IconButton
              icon={Plus}
              label={t('hours.addPeriod')}
              disabled={!nextPeriod}
              onPress={addPeriod}
            />
          ) : (
            <IconButton
              icon={X}
              label={t('hours.removePeriod')}
              onPress={() => onChange(periods.filter((other) => other !== period))}
            />
          )}
        </Row>
      ))}
      {!arePeriodsOrdered(periods) && (
        <Column style={styles.error}>
          <FieldError message={t('hours.invalid')} />
        </Column>
      )}
    </Column>
  );
}

export function WeeklyHoursScreen({ route }: RootScreenProps<'WeeklyHours'>): ReactNode {
  const { t } = useTranslation('booking');
  const save = useUpdateBookingPageMutation();
  const [weeklyHours, setWeeklyHours] = useState(route.params.weeklyHours);
  const listPeriods = (weekday: number): AvailabilityPeriod[] =>
    weeklyHours.filter((period) => period.weekday === weekday);
  const isValid = WEEKDAYS.map(listPeriods).every(arePeriodsOrdered);
  return (
    <FormScreen
      title={t('hours.title')}
      isDirty={weeklyHours !== route.params.weeklyHours}
      saveStatus={save.status}
      onSave={() => (isValid ? save.mutate({ weeklyHours }) : showSnackbar(t('hours.invalid')))}
    >
      <ListGroup>
        {WEEKDAYS.map((weekday) => (
          <WeekdayHours
            key={weekday}
            weekday={weekday}
            periods={listPeriods(weekday)}
            onChange={(periods) =>
              setWeeklyHours([
                ...weeklyHours.filter((period) => period.weekday !== weekday),
                ...periods,
              ])
            }
          />
        ))}
      </ListGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  period: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
