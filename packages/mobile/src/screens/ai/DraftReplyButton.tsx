import { Button, IconButton } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { usePlanGuard } from '../../components/billing/usePlanGuard';
import type { ThreadMessage } from '../../data/api/generated';

const MIN_WIDTH_FOR_LABEL = 380;

interface DraftReplyButtonProps {
  message: ThreadMessage;
  isIconOnly: boolean;
}

export function DraftReplyButton({ message, isIconOnly }: DraftReplyButtonProps): ReactNode {
  const { t } = useTranslation('ai');
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const openDraft = usePlanGuard(() =>
    navigation.navigate('Compose', {
      threadId: message.threadId,
      messageId: message.id,
      suggestsDraft: true,
    }),
  );
  if (isIconOnly || width / fontScale < MIN_WIDTH_FOR_LABEL) {
    return (
      <IconButton
        outlined
        icon={Sparkles}
        color="ai"
        label={t('draft.request')}
        onPress={openDraft}
      />
    );
  }
  return (
    <Button
      variant="ai"
      icon={Sparkles}
      label={t('draft.shortRequest')}
      accessibilityLabel={t('draft.request')}
      onPress={openDraft}
    />
  );
}
