import {
  AiCard,
  Banner,
  Button,
  Column,
  ListGroup,
  ListRow,
  Row,
  SelectRow,
  Text,
  Toggle,
  ToggleRow,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Locale, type ReceptionistResponse } from '../../data/api/generated';
import { useAllowance } from '../../data/billing';
import { useUpdateReceptionistMutation } from '../../data/receptionist';

const TEXT_ROWS = [
  { field: 'greeting', icon: MessageSquareQuote },
  { field: 'businessHoursText', icon: Clock },
] as const;

interface SettingsProps {
  receptionist: ReceptionistResponse;
}

function StatusCard({ receptionist: { phoneNumber, enabled } }: SettingsProps): ReactNode {
  const { t } = useTranslation('receptionist');
  const navigation = useNavigation();
  const update = useUpdateReceptionistMutation();
  const allowance = useAllowance('call_minutes');
  if (!phoneNumber) {
    return (
      <AiCard label={t('status.notSetUp')}>
        <Text color="textBody">{t('status.introduction')}</Text>
        <Button
          label={t('number.choose')}
          variant="primary"
          onPress={() => navigation.navigate('ReceptionistNumber')}
        />
      </AiCard>
    );
  }
  return (
    <AiCard label={t(enabled ? 'status.on' : 'status.off')}>
      <Row gap="sm">
        <Column flex>
          <Text selectable variant="title">
            {phoneNumber.displayNumber}
          </Text>
          {allowance && (
            <Text variant="caption" color="textSecondary">
              {t('status.minutes', { ...allowance })}
            </Text>
          )}
        </Column>
        <Toggle
          label={t('status.toggle')}
          value={enabled}
          onChange={(value) => update.mutate({ enabled: value })}
        />
      </Row>
      {allowance?.remaining === 0 && <Banner icon={PhoneOff} message={t('status.noMinutes')} />}
    </AiCard>
  );
}

export function ReceptionistSettings({ receptionist }: SettingsProps): ReactNode {
  const { t } = useTranslation('receptionist');
  const navigation = useNavigation();
  const update = useUpdateReceptionistMutation();
  return (
    <Column gap="md">
      <StatusCard receptionist={receptionist} />
      <ListGroup>
        {receptionist.phoneNumber && (
          <ListRow
            icon={Smartphone}
            label={t('number.title')}
            onPress={() => navigation.navigate('ReceptionistNumber')}
          />
        )}
        {TEXT_ROWS.map(({ field, icon }) => (
          <ListRow
            key={field}
            icon={icon}
            label={t(`${field}.title`)}
            detail={t(`${field}.${receptionist[field] ? 'filled' : 'empty'}`)}
            onPress={() => navigation.navigate('ReceptionistText', { field, receptionist })}
          />
        ))}
        <ListRow
          icon={PhoneForwarded}
          label={t('transfers.title')}
          detail={String(receptionist.transferRules.length)}
          onPress={() => navigation.navigate('TransferRules')}
        />
        <SelectRow
          icon={Languages}
          label={t('language')}
          options={Object.values(Locale).map((value) => ({
            value,
            label: t(`languages.${value}`),
          }))}
          value={receptionist.locale}
          onChange={(locale) => update.mutate({ locale })}
        />
        <ToggleRow
          icon={CalendarCheck}
          label={t('mayBook')}
          value={receptionist.mayBook}
          onChange={(mayBook) => update.mutate({ mayBook })}
        />
      </ListGroup>
    </Column>
  );
}
