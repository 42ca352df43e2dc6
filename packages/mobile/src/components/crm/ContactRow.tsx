import { Avatar, ListRow } from '@courlis/ui';
import type { ReactNode } from 'react';
import type { ContactSummary } from '../../data/api/generated';
import { formatPhoneNumber } from '../../i18n/formats';
import { ScoreBadge } from '../ScoreBadge';

export function ContactRow({
  contact,
  onPress,
}: {
  contact: ContactSummary;
  onPress: () => void;
}): ReactNode {
  const { displayName, company, email, phone } = contact;
  const description = [company, email, phone && formatPhoneNumber(phone)].find(
    (text) => text && text !== displayName,
  );
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      label={displayName}
      description={description ?? undefined}
      trailing={<ScoreBadge score={contact.intentScore} />}
      onPress={onPress}
    />
  );
}
