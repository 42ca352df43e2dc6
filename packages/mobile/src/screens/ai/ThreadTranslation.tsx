import { AiCard, Button, Column, IconButton, Row } from '@courlis/ui';
import Languages from 'lucide-react-native/icons/languages';
import { createContext, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanGuard } from '../../components/billing/usePlanGuard';
import { useMessageTranslationQuery } from '../../data/ai';
import type { ThreadMessage, TranslationLanguage } from '../../data/api/generated';
import { LanguageSheet } from './LanguageSheet';
import { ModelAnswerView } from './ModelAnswerView';
import { TranslatedText } from './TranslatedText';

/** The language into which the open thread's expanded messages are translated, if any. */
export const ThreadLanguageContext = createContext<TranslationLanguage | undefined>(undefined);

export function TranslateButton({
  onChange,
}: {
  onChange: (language: TranslationLanguage | undefined) => void;
}): ReactNode {
  const { t } = useTranslation('ai');
  const language = use(ThreadLanguageContext);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = usePlanGuard(() => setIsOpen(true));
  return (
    <>
      <IconButton
        icon={Languages}
        color={language && 'ai'}
        label={t('translation.request')}
        onPress={openSheet}
      />
      <LanguageSheet
        visible={isOpen}
        language={language}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface MessageBodyProps {
  message: ThreadMessage;
  /** The original body. */
  children: ReactNode;
}

function TranslatedBody({
  message,
  language,
  children,
}: MessageBodyProps & { language: TranslationLanguage }): ReactNode {
  const { t } = useTranslation('ai');
  const query = useMessageTranslationQuery(message.id, language);
  const [showsOriginal, setShowsOriginal] = useState(false);
  return (
    <Column gap="sm">
      <AiCard label={t('translation.title', { language: t(`languages.${language}`) })}>
        <ModelAnswerView query={query}>
          {({ text }) => <TranslatedText text={text} language={language} />}
        </ModelAnswerView>
      </AiCard>
      {query.isSuccess && (
        <Row>
          <Button
            size="small"
            label={t(showsOriginal ? 'translation.hideOriginal' : 'translation.showOriginal')}
            onPress={() => setShowsOriginal(!showsOriginal)}
          />
        </Row>
      )}
      {(showsOriginal || !query.isSuccess) && children}
    </Column>
  );
}

export function TranslatableBody(props: MessageBodyProps): ReactNode {
  const language = use(ThreadLanguageContext);
  if (!language || props.message.encrypted) {
    return props.children;
  }
  return <TranslatedBody {...props} language={language} />;
}
