import { Icon, Row, SelectSheet, Text, Touchable } from '@courlis/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MailboxResponse } from '../../data/api/generated';
import type { DraftContent } from '../../data/compose/draftStore';
import { FieldRow, fieldStyles } from './FieldRow';

/** Shown when there is a mailbox to choose, including when the draft's own no longer sends. */
export function SenderField({ mailboxes }: { mailboxes: MailboxResponse[] }): ReactNode {
  const { t } = useTranslation('compose');
  const [isOpen, setIsOpen] = useState(false);
  const { control, setValue } = useFormContext<DraftContent>();
  const findMailbox = (mailboxId: string): MailboxResponse | undefined =>
    mailboxes.find(({ id }) => id === mailboxId);
  const { field, fieldState } = useController({
    control,
    name: 'mailboxId',
    rules: { validate: (mailboxId) => Boolean(findMailbox(mailboxId)) || t('sender.required') },
  });

  if (mailboxes.every(({ id }) => id === field.value)) {
    return null;
  }
  return (
    <FieldRow label={t('fields.from')} error={fieldState.error?.message}>
      <Touchable
        accessibilityHint={t('sender.title')}
        onPress={() => setIsOpen(true)}
        style={fieldStyles.control}
      >
        <Row gap="sm">
          <Text color="textBody" numberOfLines={1} flex>
            {findMailbox(field.value)?.address ?? t('sender.title')}
          </Text>
          <Icon source={ChevronDown} size={16} color="textTertiary" />
        </Row>
      </Touchable>
      <SelectSheet
        visible={isOpen}
        title={t('sender.title')}
        options={mailboxes.map(({ id, address }) => ({ value: id, label: address }))}
        value={field.value}
        onChange={(mailboxId) => {
          field.onChange(mailboxId);
          setValue('signature', findMailbox(mailboxId)?.signature ?? '');
        }}
        onClose={() => setIsOpen(false)}
      />
    </FieldRow>
  );
}
