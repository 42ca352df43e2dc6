import { colors, Column, Icon, ListGroup, ListRow, radius, Row, Tag, Text } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ErrorBanner } from '../../components/ErrorBanner';
import type { ChatMessageResponse, Citation } from '../../data/api/generated';
import { ApiError } from '../../data/apiError';
import { isUnfinished } from '../../data/chat';
import { ProposalCard } from '../proposals/ProposalCard';

/** Splitting by it puts each citation's number at an odd index. */
const MARKER_PATTERN = /\[(\d+)\]/;
const CITATION_ICONS = { thread: Mail, contact: UserRound, deal: SquareKanban };

function useOpenCitation(): (citation: Citation | undefined) => void {
  const navigation = useNavigation();
  return (citation) => {
    switch (citation?.kind) {
      case 'thread':
        return navigation.navigate('Thread', { threadId: citation.id });
      case 'contact':
        return navigation.navigate('Contact', { contactId: citation.id });
      case 'deal':
        return navigation.navigate('Deal', { dealId: citation.id });
    }
  };
}

function CitedText({ message }: { message: ChatMessageResponse }): ReactNode {
  const openCitation = useOpenCitation();
  return (
    <Text selectable color="textBody">
      {message.text.split(MARKER_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            variant="figure"
            color="ai"
            onPress={() => openCitation(message.citations[Number(part) - 1])}
            style={styles.marker}
          >
            {`\u202f${part}\u202f`}
          </Text>
        ),
      )}
    </Text>
  );
}

interface ChatAnswerProps {
  message: ChatMessageResponse;
  onRetry?: () => void;
}

export function ChatAnswer({ message, onRetry }: ChatAnswerProps): ReactNode {
  const { t } = useTranslation(['chat', 'inbox']);
  const openCitation = useOpenCitation();
  const { text, citations, proposal, errorCode } = message;
  if (isUnfinished(message)) {
    return text ? (
      <CitedText message={message} />
    ) : (
      <Row gap="sm">
        <ActivityIndicator size={14} color={colors.ai} />
        <Text color="textSecondary">{t('searching')}</Text>
      </Row>
    );
  }
  return (
    <Column gap="md">
      {text !== '' && <CitedText message={message} />}
      {errorCode !== null && (
        <ErrorBanner error={new ApiError(null, errorCode)} onRetry={onRetry} />
      )}
      {citations.length > 0 && (
        <ListGroup>
          {citations.map((citation, index) => (
            <ListRow
              key={index}
              leading={
                <Row gap="sm">
                  <Tag tone="ai" label={String(index + 1)} />
                  <Icon source={CITATION_ICONS[citation.kind]} size={16} />
                </Row>
              }
              label={citation.title || t('inbox:noSubject')}
              detail={t(`citationKinds.${citation.kind}`)}
              chevron={false}
              onPress={() => openCitation(citation)}
            />
          ))}
        </ListGroup>
      )}
      {proposal && <ProposalCard proposal={proposal} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { borderRadius: radius.tag, backgroundColor: colors.aiFill },
});
