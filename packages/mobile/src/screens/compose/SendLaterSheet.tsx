import { ActionSheet, showSnackbar } from '@courlis/ui';
import { isFuture, nextMonday, setHours, startOfTomorrow } from 'date-fns';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime } from '../../i18n/formats';
import { getServices } from '../../runtime/services';

const MORNING_HOUR = 9;
const AFTERNOON_HOUR = 14;

interface SendLaterSheetProps {
  visible: boolean;
  onSelect: (sendAt: Date) => void;
  onClose: () => void;
}

export function SendLaterSheet({ visible, onSelect, onClose }: SendLaterSheetProps): ReactNode {
  const { t } = useTranslation('compose');
  const { DateTimePicker } = getServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tomorrowMorning = setHours(startOfTomorrow(), MORNING_HOUR);
  const presets = [
    { icon: Sunrise, label: t('sendLater.morning'), sendAt: tomorrowMorning },
    {
      icon: Sun,
      label: t('sendLater.afternoon'),
      sendAt: setHours(tomorrowMorning, AFTERNOON_HOUR),
    },
    { icon: Briefcase, label: t('sendLater.monday'), sendAt: nextMonday(tomorrowMorning) },
  ];

  function handlePickedTime(sendAt: Date): void {
    setIsPickerOpen(false);
    if (isFuture(sendAt)) {
      onSelect(sendAt);
    } else {
      showSnackbar(t('sendLater.pastTime'));
    }
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        title={t('sendLater.title')}
        onClose={onClose}
        actions={[
          ...presets.map(({ sendAt, ...preset }) => ({
            ...preset,
            description: `${formatDate(sendAt)}, ${formatTime(sendAt)}`,
            onPress: () => onSelect(sendAt),
          })),
          {
            icon: CalendarClock,
            label: t('sendLater.custom'),
            onPress: () => setIsPickerOpen(true),
          },
        ]}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={t('sendLater.title')}
          mode="datetime"
          value={tomorrowMorning}
          minimumDate={new Date()}
          onConfirm={handlePickedTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
