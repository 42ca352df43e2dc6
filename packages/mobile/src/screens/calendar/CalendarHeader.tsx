import { Header, Icon, IconButton, MIN_TOUCH_SIZE, Row, Text, Touchable } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { format, isThisYear } from 'date-fns';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Link from 'lucide-react-native/icons/link';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PickerTrigger } from '../../components/PickerTrigger';
import { capitalizeText } from '../../i18n/formats';

export function CalendarHeader({
  day,
  onSelectDay,
}: {
  day: Date;
  onSelectDay: (day: Date) => void;
}): ReactNode {
  const { t } = useTranslation(['calendar', 'booking']);
  const navigation = useNavigation();
  const month = capitalizeText(format(day, isThisYear(day) ? 'LLLL' : 'LLL yyyy'));
  const title = (
    <PickerTrigger title={t('goToDate')} mode="date" value={day} onConfirm={onSelectDay}>
      {(openPicker) => (
        <Touchable
          aria-label={`${month}, ${t('goToDate')}`}
          onPress={openPicker}
          style={styles.shrink}
        >
          <Row gap="sm" style={styles.title}>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.shrink}>
              {month}
            </Text>
            <Icon source={ChevronDown} size={16} />
          </Row>
        </Touchable>
      )}
    </PickerTrigger>
  );
  return (
    <Header title={title}>
      <IconButton
        icon={Link}
        label={t('booking:title')}
        onPress={() => navigation.navigate('BookingSettings')}
      />
      <IconButton
        icon={Settings2}
        label={t('connections.title')}
        onPress={() => navigation.navigate('CalendarConnections')}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  title: { minHeight: MIN_TOUCH_SIZE },
});
