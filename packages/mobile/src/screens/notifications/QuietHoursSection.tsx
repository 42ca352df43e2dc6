import { ListGroup, ListRow, Section, ToggleRow } from '@courlis/ui';
import { format, parse } from 'date-fns';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationPreferences } from '../../data/api/generated';
import { TIME_OF_DAY_FORMAT } from '../../data/notifications/deliveryPolicy';
import { getServices } from '../../runtime/services';

const TIME_FIELDS = ['quietStart', 'quietEnd'] as const;

export interface PreferencesProps {
  preferences: NotificationPreferences;
  onChange: (preferences: NotificationPreferences) => void;
}

export function QuietHoursSection({ preferences, onChange }: PreferencesProps): ReactNode {
  const { t } = useTranslation('notifications');
  const { DateTimePicker } = getServices();
  const [editedField, setEditedField] = useState<(typeof TIME_FIELDS)[number]>();
  return (
    <Section title={t('quietHours.title')} footnote={t('quietHours.footnote')}>
      <ListGroup>
        <ToggleRow
          icon={Moon}
          label={t('quietHours.toggle')}
          value={preferences.hasQuietHours}
          onChange={(hasQuietHours) => onChange({ ...preferences, hasQuietHours })}
        />
        {preferences.hasQuietHours &&
          TIME_FIELDS.map((field) => (
            <ListRow
              key={field}
              label={t(`quietHours.${field}`)}
              detail={preferences[field]}
              onPress={() => setEditedField(field)}
            />
          ))}
      </ListGroup>
      {editedField && (
        <DateTimePicker
          title={t(`quietHours.${editedField}`)}
          mode="time"
          value={parse(preferences[editedField], TIME_OF_DAY_FORMAT, new Date())}
          onConfirm={(date) => {
            setEditedField(undefined);
            onChange({ ...preferences, [editedField]: format(date, TIME_OF_DAY_FORMAT) });
          }}
          onCancel={() => setEditedField(undefined)}
        />
      )}
    </Section>
  );
}
