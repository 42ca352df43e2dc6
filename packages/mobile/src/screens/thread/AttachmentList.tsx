import { ActionSheet, colors, Icon, ListGroup, ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { getPreviewKind } from '../../components/attachmentTypes';
import type { MessageAttachment } from '../../data/api/generated';
import { useShareAttachmentMutation } from '../../data/threadMessages';
import { formatFileSize } from '../../i18n/formats';
import { useSaveToDriveAction } from '../connectors/connectorActions';

/** A smaller image in the body is a logo or an icon, which nobody wants to save. */
const MIN_LISTED_INLINE_BYTES = 100_000;
const PREVIEW_ICONS = { pdf: FileText, image: Image };

function AttachmentRow({ attachment }: { attachment: MessageAttachment }): ReactNode {
  const { t } = useTranslation(['thread', 'common']);
  const navigation = useNavigation();
  const share = useShareAttachmentMutation();
  const { id, contentType } = attachment;
  const driveAction = useSaveToDriveAction(id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = attachment.name || t('attachment.unnamed');
  const row = { label: name, description: formatFileSize(attachment.size) };
  const previewKind = getPreviewKind(attachment);

  if (previewKind) {
    return (
      <ListRow
        {...row}
        icon={PREVIEW_ICONS[previewKind]}
        onPress={() => navigation.navigate('Attachment', { id, name, contentType })}
      />
    );
  }
  const shareAction = {
    label: t('common:share'),
    icon: Share,
    onPress: () => share.mutate({ id, name, contentType }),
  };
  return (
    <>
      <ListRow
        {...row}
        icon={File}
        chevron={false}
        disabled={share.isPending}
        trailing={
          share.isPending ? (
            <ActivityIndicator size={16} color={colors.primary} />
          ) : (
            <Icon source={Share} size={16} color="textTertiary" />
          )
        }
        onPress={driveAction ? () => setIsMenuOpen(true) : shareAction.onPress}
      />
      {driveAction && (
        <ActionSheet
          visible={isMenuOpen}
          title={name}
          actions={[shareAction, driveAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

interface AttachmentListProps {
  attachments: MessageAttachment[];
  inlineImageIds: string[];
}

export function AttachmentList({ attachments, inlineImageIds }: AttachmentListProps): ReactNode {
  const listedAttachments = attachments
    .filter(({ name, contentType }) => name !== '' || contentType !== 'text/calendar')
    .filter(({ id, size }) => !inlineImageIds.includes(id) || size >= MIN_LISTED_INLINE_BYTES);
  return (
    listedAttachments.length > 0 && (
      <ListGroup>
        {listedAttachments.map((attachment) => (
          <AttachmentRow key={attachment.id} attachment={attachment} />
        ))}
      </ListGroup>
    )
  );
}
