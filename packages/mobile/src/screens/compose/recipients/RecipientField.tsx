import { Avatar, colors, Input, ListRow, Row } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Participant } from '../../../data/api/generated';
import { isValidAddress, parseRecipients, removeDuplicates } from '../../../data/compose/addresses';
import type { DraftContent, RecipientFieldName } from '../../../data/compose/draftStore';
import { useAddressSuggestions } from '../../../data/recipients';
import { FieldRow, fieldStyles } from '../FieldRow';
import { findRecipientError, MAX_RECIPIENT_COUNT } from '../sendChecks';
import { RecipientChip } from './RecipientChip';

interface RecipientFieldProps {
  name: RecipientFieldName;
  autoFocus?: boolean;
  trailing?: ReactNode;
}

function isCompleteList(text: string): boolean {
  const recipients = parseRecipients(text);
  return recipients.length > 0 && recipients.every(({ address }) => isValidAddress(address));
}

export function RecipientField({ name, autoFocus, trailing }: RecipientFieldProps): ReactNode {
  const { t } = useTranslation('compose');
  const { control, setFocus } = useFormContext<DraftContent>();
  const { field: textField } = useController({ control, name: `recipientText.${name}` });
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate(_recipients, content) {
        const error = findRecipientError(content, name);
        return error && t(`recipients.${error}`, { limit: MAX_RECIPIENT_COUNT });
      },
    },
  });
  const { value: recipients } = field;
  const { value: text } = textField;
  const suggestions = useAddressSuggestions(text).filter(
    (suggestion) => !recipients.some(({ address }) => address === suggestion.address),
  );

  function addRecipients(added: Participant[]): void {
    field.onChange(removeDuplicates([...recipients, ...added]));
    textField.onChange('');
  }

  function removeRecipient(removedIndex: number): void {
    field.onChange(recipients.filter((_recipient, index) => index !== removedIndex));
  }

  function handleChangeText(newText: string): void {
    if (/[\s,;>]$/.test(newText) && isCompleteList(newText)) {
      addRecipients(parseRecipients(newText));
    } else {
      textField.onChange(newText);
    }
  }

  return (
    <>
      <FieldRow label={t(`fields.${name}`)} error={fieldState.error?.message}>
        <Row flex wrap>
          {recipients.map((recipient, index) => (
            <RecipientChip
              key={recipient.address}
              recipient={recipient}
              onRemove={() => removeRecipient(index)}
              onEdit={() => {
                removeRecipient(index);
                textField.onChange(recipient.address);
                setFocus(textField.name);
              }}
            />
          ))}
          <Input
            ref={(input) => {
              field.ref(input);
              textField.ref(input);
            }}
            aria-label={t(`fields.${name}`)}
            value={text}
            autoFocus={autoFocus}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            inputMode="email"
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={handleChangeText}
            onKeyPress={({ nativeEvent }) =>
              nativeEvent.key === 'Backspace' && !text && removeRecipient(recipients.length - 1)
            }
            onSubmitEditing={() =>
              text ? addRecipients(parseRecipients(text)) : setFocus('subject')
            }
            onBlur={() => isCompleteList(text) && addRecipients(parseRecipients(text))}
            style={[fieldStyles.control, text ? styles.typingInput : styles.emptyInput]}
          />
        </Row>
        {trailing}
      </FieldRow>
      <View style={styles.suggestions}>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.address}
            leading={<Avatar name={suggestion.name || suggestion.address} size={32} />}
            label={suggestion.name || suggestion.address}
            description={suggestion.name && suggestion.address}
            chevron={false}
            onPress={() => addRecipients([suggestion])}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  emptyInput: { width: 0, minWidth: 16 },
  typingInput: { width: 0, minWidth: 140 },
  suggestions: { backgroundColor: colors.surface },
});
