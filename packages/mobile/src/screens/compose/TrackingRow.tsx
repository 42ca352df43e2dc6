import { ListRow, ToggleRow } from '@courlis/ui';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftContent } from '../../data/compose/draftStore';
import { useTrackingCheck } from '../../data/recipients';

/** Returns the sentence that says why the draft's recipients cannot be tracked, if so. */
export function useTrackingRestriction(): string | undefined {
  const { t } = useTranslation('compose');
  const { control } = useFormContext<DraftContent>();
  const recipients = useWatch({ control, name: ['to', 'cc', 'bcc'] }).flat();
  const check = useTrackingCheck(recipients.map(({ address }) => address));
  if (!check || check.canTrack) {
    return undefined;
  }
  const isRefused = check.refusedAddresses.length > 0;
  const addresses = isRefused ? check.refusedAddresses : check.unconfirmedAddresses;
  return t(isRefused ? 'tracking.refused' : 'tracking.unconfirmed', {
    addresses: addresses.join(', '),
    count: addresses.length,
  });
}

export function TrackingRow(): ReactNode {
  const { t } = useTranslation('compose');
  const { field } = useController<DraftContent, 'tracked'>({ name: 'tracked' });
  const restriction = useTrackingRestriction();
  if (restriction) {
    return <ListRow icon={EyeOff} label={t('tracking.unavailable')} description={restriction} />;
  }
  return (
    <ToggleRow
      icon={Eye}
      label={t('tracking.toggle')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
