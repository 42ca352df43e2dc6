import { ListRow, Sheet } from '@courlis/ui';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime, formatTime } from '../../i18n/formats';
import { getServices } from '../../runtime/services';
import { getNextMorning, listSnoozePresets } from './snoozeTimes';

const PRESET_ICONS = {
  laterToday: Clock,
  thisEvening: Sunset,
  tomorrow: Sunrise,
  nextWeek: Briefcase,
};

interface SnoozeSheetProps {
  onSelect: (time: Date) => void;
  onClose: () => void;
}

export function SnoozeSheet({ onSelect, onClose }: SnoozeSheetProps): ReactNode {
  const { t } = useTranslation('inbox');
  const { DateTimePicker } = getServices();
  const [now] = useState(() => new Date());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (isPickerOpen) {
    return (
      <DateTimePicker
        title={t('snooze.title')}
        mode="datetime"
        value={getNextMorning(now)}
        minimumDate={now}
        onConfirm={onSelect}
        onCancel={() => setIsPickerOpen(false)}
      />
    );
  }
  return (
    <Sheet visible isList title={t('snooze.title')} onClose={onClose}>
      {listSnoozePresets(now).map(({ name, time }) => (
        <ListRow
          key={name}
          icon={PRESET_ICONS[name]}
          label={t(`snooze.${name}`)}
          detail={name === 'nextWeek' ? formatDayAndTime(time) : formatTime(time)}
          chevron={false}
          onPress={() => onSelect(time)}
        />
      ))}
      <ListRow
        icon={CalendarClock}
        label={t('snooze.custom')}
        onPress={() => setIsPickerOpen(true)}
      />
    </Sheet>
  );
}
