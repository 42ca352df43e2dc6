import { colors, Column, Icon, radius, Row, TextField, Touchable } from '@courlis/ui';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

const SEND_BUTTON_SIZE = 50;

export interface MessageFieldProps {
  label: string;
  sendLabel: string;
  maxLength: number;
  isBusy: boolean;
  /** Calls `onAccepted` once the server has the text. Until then the field keeps it. */
  onSend: (text: string, onAccepted: () => void) => void;
}

export function MessageField({
  label,
  sendLabel,
  maxLength,
  isBusy,
  onSend,
}: MessageFieldProps): ReactNode {
  const [text, setText] = useState('');
  const canSend = !isBusy && text.trim() !== '';

  function submitText(): void {
    if (canSend) {
      onSend(text, () => setText(''));
    }
  }

  return (
    <Row gap="sm">
      <Column flex>
        <TextField
          hideLabel
          label={label}
          placeholder={label}
          value={text}
          maxLength={maxLength}
          returnKeyType="send"
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
      </Column>
      <Touchable
        aria-label={sendLabel}
        disabled={!canSend}
        onPress={submitText}
        style={styles.sendButton}
      >
        <Icon source={ArrowUp} size={22} color="background" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  sendButton: {
    width: SEND_BUTTON_SIZE,
    height: SEND_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
});
