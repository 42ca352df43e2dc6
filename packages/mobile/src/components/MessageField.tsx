import {
  colors,
  Column,
  DISABLED_OPACITY,
  Icon,
  radius,
  Row,
  TextField,
  Touchable,
} from '@courlis/ui';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { askChatQuestionBodyTextMax } from '../../data/api/generatedSchemas';

const SEND_BUTTON_SIZE = 50;

interface QuestionFieldProps {
  isBusy: boolean;
  /** Calls `onAccepted` once the server has the question. Until then the field keeps it. */
  onAsk: (text: string, onAccepted: () => void) => void;
}

export function QuestionField({ isBusy, onAsk }: QuestionFieldProps): ReactNode {
  const { t } = useTranslation('chat');
  const [text, setText] = useState('');
  const canAsk = !isBusy && text.trim() !== '';

  function submitQuestion(): void {
    if (canAsk) {
      onAsk(text, () => setText(''));
    }
  }

  return (
    <Row gap="sm">
      <Column flex>
        <TextField
          hideLabel
          label={t('placeholder')}
          placeholder={t('placeholder')}
          value={text}
          maxLength={askChatQuestionBodyTextMax}
          returnKeyType="send"
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
        />
      </Column>
      <Touchable
        aria-label={t('ask')}
        disabled={!canAsk}
        onPress={submitQuestion}
        style={[styles.sendButton, !canAsk && styles.disabled]}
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
  disabled: { opacity: DISABLED_OPACITY },
});
