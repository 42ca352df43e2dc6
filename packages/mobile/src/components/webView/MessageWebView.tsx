import { colors, radius, showSnackbar } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseMailtoUrl } from '../../data/compose/mailtoUrl';
import { openMailLink } from '../../data/threadMessages';
import { getServices } from '../../runtime/services';
import { parsePageEvent } from './messagePage';

const INITIAL_HEIGHT = 72;
/** A taller view can exceed the phone's texture memory, so longer mail scrolls inside it. */
const MAX_HEIGHT = 12_000;

interface MessageWebViewProps {
  pageHtml: string;
  isDesigned: boolean;
}

export function MessageWebView({ pageHtml, isDesigned }: MessageWebViewProps): ReactNode {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const { WebView } = getServices();
  const [height, setHeight] = useState(INITIAL_HEIGHT);

  function openLink(url: string): void {
    const mailtoFields = parseMailtoUrl(url);
    if (mailtoFields) {
      navigation.navigate('Compose', mailtoFields);
    } else {
      openMailLink(url).catch(() => showSnackbar(t('linkFailed')));
    }
  }

  function handleMessage(data: string): void {
    const event = parsePageEvent(data);
    if (event?.type === 'height') {
      setHeight(event.height);
    } else if (event?.type === 'link') {
      openLink(event.url);
    }
  }

  return (
    <WebView
      source={{ html: pageHtml }}
      label={t('body')}
      scrollEnabled={height > MAX_HEIGHT}
      onMessage={handleMessage}
      style={[{ height: Math.min(height, MAX_HEIGHT) }, isDesigned && styles.card]}
    />
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surfaceDocument },
});
