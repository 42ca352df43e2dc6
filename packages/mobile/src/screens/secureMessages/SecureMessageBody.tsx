import { Banner, Column, Icon, ListGroup, ListRow, Skeleton, SkeletonLines } from '@courlis/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileLock from 'lucide-react-native/icons/file-lock';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorBanner';
import { buildMessagePage } from '../../components/webView/messagePage';
import { MessageWebView } from '../../components/webView/MessageWebView';
import type { SecureMessageResponse, ThreadMessage } from '../../data/api/generated';
import { useSecureMessageQuery, useShareSecureFileMutation } from '../../data/secureMessages';
import { formatFileSize } from '../../i18n/formats';
import { SecureAccessCard } from './SecureAccessCard';

const THEMED_PRESENTATION = { isDesigned: false, styleSheet: '' };

function DecryptedContent({ secureMessage }: { secureMessage: SecureMessageResponse }): ReactNode {
  const { messageId, bodyHtml: html, attachments } = secureMessage;
  const shareMutation = useShareSecureFileMutation(messageId);
  const pageHtml = useMemo(
    () => buildMessagePage({ html, presentation: THEMED_PRESENTATION, allowsRemoteImages: false }),
    [html],
  );
  return (
    <>
      <MessageWebView pageHtml={pageHtml} isDesigned={false} />
      {attachments.length > 0 && (
        <ListGroup>
          {attachments.map((attachment, index) => (
            <ListRow
              key={index}
              icon={FileLock}
              label={attachment.name}
              description={formatFileSize(attachment.size)}
              chevron={false}
              disabled={shareMutation.isPending}
              trailing={<Icon source={Share} size={16} color="textTertiary" />}
              onPress={() => shareMutation.mutate({ ...attachment, index })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

/** The sender's copy of an encrypted message, in place of the link that recipients got. */
export function SecureMessageBody({ message }: { message: ThreadMessage }): ReactNode {
  const { t } = useTranslation('secureMessages');
  const {
    data: secureMessage,
    error,
    isPaused,
    refetch,
  } = useSecureMessageQuery(message.id, message.threadId);
  if (secureMessage) {
    return (
      <Column gap="md">
        <DecryptedContent secureMessage={secureMessage} />
        {message.sendState === 'sent' && <SecureAccessCard secureMessage={secureMessage} />}
      </Column>
    );
  }
  if (isPaused) {
    return <Banner icon={CloudOff} message={t('offline')} />;
  }
  return error ? (
    <ErrorBanner error={error} onRetry={() => void refetch()} />
  ) : (
    <Skeleton>
      <SkeletonLines />
    </Skeleton>
  );
}
