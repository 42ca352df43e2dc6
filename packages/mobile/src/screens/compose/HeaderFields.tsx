import { Input, MIN_TOUCH_SIZE, Text, Touchable } from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MailboxResponse } from '../../data/api/generated';
import { sendMessageBodySubjectMax } from '../../data/api/generatedSchemas';
import type { DraftContent } from '../../data/compose/draftStore';
import { FieldRow, fieldStyles } from './FieldRow';
import { RecipientField } from './recipients/RecipientField';
import { SenderField } from './SenderField';

interface HeaderFieldsProps {
  mailboxes: MailboxResponse[];
  onSubmitSubject: () => void;
}

function hasCopyRecipients({ cc, bcc, recipientText }: DraftContent): boolean {
  return [cc, bcc, recipientText.cc, recipientText.bcc].some(({ length }) => length > 0);
}

export function HeaderFields({ mailboxes, onSubmitSubject }: HeaderFieldsProps): ReactNode {
  const { t } = useTranslation('compose');
  const { control, getValues } = useFormContext<DraftContent>();
  const { field: subjectField } = useController({ control, name: 'subject' });
  const [showsCopyFields, setShowsCopyFields] = useState(() => hasCopyRecipients(getValues()));

  const copyFieldsButton = (
    <Touchable onPress={() => setShowsCopyFields(true)} style={styles.copyFieldsButton}>
      <Text variant="bodySmall" color="textTertiary">
        {t('fields.showCopies')}
      </Text>
    </Touchable>
  );
  return (
    <>
      <RecipientField
        name="to"
        autoFocus={getValues('to').length === 0}
        trailing={!showsCopyFields && copyFieldsButton}
      />
      {showsCopyFields && <RecipientField name="cc" />}
      {showsCopyFields && <RecipientField name="bcc" />}
      <SenderField mailboxes={mailboxes} />
      <FieldRow label={t('fields.subject')}>
        <Input
          ref={subjectField.ref}
          aria-label={t('fields.subject')}
          value={subjectField.value}
          maxLength={sendMessageBodySubjectMax}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(subject) => subjectField.onChange(subject.replace(/[\r\n]+/g, ' '))}
          onSubmitEditing={onSubmitSubject}
          style={fieldStyles.control}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  copyFieldsButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
