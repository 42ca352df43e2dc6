import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageField, type MessageFieldProps } from '../../components/MessageField';
import { askChatQuestionBodyTextMax } from '../../data/api/generatedSchemas';

export function QuestionField(props: Pick<MessageFieldProps, 'isBusy' | 'onSend'>): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <MessageField
      {...props}
      label={t('placeholder')}
      sendLabel={t('ask')}
      maxLength={askChatQuestionBodyTextMax}
    />
  );
}
