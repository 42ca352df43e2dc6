import type { SheetAction } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { getPreviewKind } from '../../components/attachmentTypes';
import type { ThreadDetail } from '../../data/api/generated';

/** The entry of a thread's menu that starts a letter to its correspondent. */
export function useLetterAction({ subject, contact, messages }: ThreadDetail): SheetAction {
  const { t } = useTranslation('letters');
  const navigation = useNavigation();
  return {
    label: t('createFromThread'),
    icon: Stamp,
    onPress: () =>
      navigation.navigate('LetterForm', {
        subject,
        recipient: { name: contact?.displayName ?? '', company: contact?.company ?? '' },
        threadPdfs: messages
          .flatMap(({ attachments }) => attachments)
          .filter((attachment) => getPreviewKind(attachment) === 'pdf'),
      }),
  };
}
