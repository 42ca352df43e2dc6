import { ListGroup, Section, ToggleRow } from '@courlis/ui';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeOfDayRow } from '../../components/TimeOfDayRow';
import type { NotificationPreferences } from '../../data/api/generated';

const TIME_FIELDS = ['quietStart', 'quietEnd'] as const;

export interface PreferencesProps {
  preferences: NotificationPreferences;
  onChange: (preferences: NotificationPreferences) => void;
}

export function QuietHoursSection({ preferences, onChange }: PreferencesProps): ReactNode {
  const { t } = useTranslation('notifications');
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
            <TimeOfDayRow
              key={field}
              label={t(`quietHours.${field}`)}
              value={preferences[field]}
              onChange={(time) => onChange({ ...preferences, [field]: time })}
            />
          ))}
      </ListGroup>
    </Section>
  );
}
