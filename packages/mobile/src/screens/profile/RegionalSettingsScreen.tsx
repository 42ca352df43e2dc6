import {
  ListGroup,
  OptionRow,
  Screen,
  ScrollContent,
  Section,
  SettingsSkeleton,
} from '@courlis/ui';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { Locale, type UserResponse } from '../../data/api/generated';
import { useUpdateUserMutation, useUserQuery } from '../../data/user';
import { RegionalOptionRow } from './RegionalOptionRow';

const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', fr: 'Français' };

function RegionalSettings({ user }: { user: UserResponse }): ReactNode {
  const { t } = useTranslation('settings');
  const updateUser = useUpdateUserMutation();
  const values = updateUser.isPending ? { ...user, ...updateUser.variables } : user;
  return (
    <ScrollContent>
      <Section title={t('regional.language')}>
        <ListGroup>
          {Object.values(Locale).map((locale) => (
            <OptionRow
              key={locale}
              label={LANGUAGE_NAMES[locale]}
              selected={locale === values.locale}
              onPress={() => updateUser.mutate({ locale })}
            />
          ))}
        </ListGroup>
      </Section>
      <RegionalOptionRow
        icon={Clock}
        listName="timezones"
        value={values.timezone}
        onChange={(timezone) => updateUser.mutate({ timezone })}
      />
      <RegionalOptionRow
        icon={MapPin}
        listName="countries"
        value={values.country}
        onChange={(country) => updateUser.mutate({ country })}
      />
    </ScrollContent>
  );
}

export function RegionalSettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const query = useUserQuery();
  return (
    <Screen header={<StackHeader title={t('regional.title')} />}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {(user) => <RegionalSettings user={user} />}
      </QueryView>
    </Screen>
  );
}
