import { Banner, colors, Column, Icon, radius, spacing, Touchable } from '@courlis/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/ErrorBanner';
import { buildMessagePage } from '../../components/webView/messagePage';
import { MessageWebView } from '../../components/webView/MessageWebView';
import type { BodyPresentation, ThreadMessage } from '../../data/api/generated';
import { useInlineImagesQuery } from '../../data/threadMessages';
import { AttachmentList } from './AttachmentList';

interface MessageBodyProps {
  message: ThreadMessage;
  presentation: BodyPresentation;
}

export function MessageBody({ message, presentation }: MessageBodyProps): ReactNode {
  const { t } = useTranslation('thread');
  const [isQuoteShown, setIsQuoteShown] = useState(false);
  const [allowsRemoteImages, setAllowsRemoteImages] = useState(false);
  const imagesQuery = useInlineImagesQuery(message.id, presentation.inlineImageIds.length > 0);
  const inlineImages = imagesQuery.data?.items;
  const fullHtml = message.bodyHtml ?? '';
  const html = isQuoteShown ? fullHtml : (presentation.replyHtml ?? fullHtml);
  const pageHtml = useMemo(
    () => buildMessagePage({ html, presentation, inlineImages, allowsRemoteImages }),
    [html, presentation, inlineImages, allowsRemoteImages],
  );

  return (
    <Column gap="md">
      {presentation.isSimplified && <Banner icon={Info} tone="neutral" message={t('simplified')} />}
      {presentation.hasRemoteImages && !allowsRemoteImages && (
        <Banner
          icon={ImageOff}
          tone="neutral"
          message={t('images.hidden')}
          action={{ label: t('images.show'), onPress: () => setAllowsRemoteImages(true) }}
        />
      )}
      <ErrorBanner error={imagesQuery.error} onRetry={() => void imagesQuery.refetch()} />
      <MessageWebView pageHtml={pageHtml} isDesigned={presentation.isDesigned} />
      {presentation.replyHtml !== null && (
        <Touchable
          aria-label={t(isQuoteShown ? 'quote.hide' : 'quote.show')}
          hitSlop={spacing.md}
          onPress={() => setIsQuoteShown(!isQuoteShown)}
          style={styles.quoteToggle}
        >
          <Icon source={Ellipsis} />
        </Touchable>
      )}
      <AttachmentList
        attachments={message.attachments}
        inlineImageIds={presentation.inlineImageIds}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  quoteToggle: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    borderRadius: radius.tag,
    backgroundColor: colors.divider,
  },
});
