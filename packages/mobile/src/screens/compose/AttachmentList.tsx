import {
  Chip,
  colors,
  Column,
  Icon,
  IconButton,
  ProgressBar,
  radius,
  Row,
  spacing,
  Text,
} from '@courlis/ui';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DraftAttachment, DraftContent } from '../../data/compose/draftStore';
import { deleteLocalFile, useUploadProgress } from '../../data/compose/uploads';
import { formatFileSize } from '../../i18n/formats';
import { useTrackingRestriction } from './TrackingRow';

interface AttachmentItemProps {
  attachment: DraftAttachment;
  canLink: boolean;
  onToggleLink: () => void;
  onRemove: () => void;
}

function AttachmentItem({
  attachment,
  canLink,
  onToggleLink,
  onRemove,
}: AttachmentItemProps): ReactNode {
  const { t } = useTranslation('compose');
  const { name, size, contentType } = attachment;
  const progress = useUploadProgress(attachment.id);
  const isLink = canLink && attachment.isLink;
  const suggestsLink = canLink && contentType === 'application/pdf';
  return (
    <Row wrap style={styles.item}>
      <Column style={styles.file}>
        <Row gap="sm" style={styles.fileRow}>
          <Icon source={FileText} size={18} />
          <Text variant="bodySmall" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
            {name}
          </Text>
          <Text variant="figureSmall" color="textTertiary">
            {formatFileSize(size)}
          </Text>
          <Row>
            {canLink && !suggestsLink && !isLink && (
              <IconButton
                icon={Link}
                size="small"
                label={t('attachments.sendAsLink')}
                onPress={onToggleLink}
              />
            )}
            <IconButton
              icon={X}
              size="small"
              label={t('attachments.remove', { name })}
              onPress={onRemove}
            />
          </Row>
        </Row>
        {progress !== undefined && (
          <ProgressBar label={t('attachments.uploading', { name })} progress={progress} />
        )}
      </Column>
      {(suggestsLink || isLink) && (
        <Chip
          icon={isLink ? Eye : Link}
          label={t(isLink ? 'attachments.trackedLink' : 'attachments.sendAsLink')}
          selected={isLink}
          onPress={onToggleLink}
        />
      )}
    </Row>
  );
}

export function AttachmentList(): ReactNode {
  const { control } = useFormContext<DraftContent>();
  const { field } = useController({ control, name: 'attachments' });
  const [tracked, pin] = useWatch({ control, name: ['tracked', 'pin'] });
  const restriction = useTrackingRestriction();
  return field.value.map((attachment) => (
    <AttachmentItem
      key={attachment.id}
      attachment={attachment}
      canLink={tracked && !pin && !restriction}
      onToggleLink={() =>
        field.onChange(
          field.value.map((item) =>
            item === attachment ? { ...item, isLink: !item.isLink } : item,
          ),
        )
      }
      onRemove={() => {
        field.onChange(field.value.filter((item) => item !== attachment));
        deleteLocalFile(attachment);
      }}
    />
  ));
}

const styles = StyleSheet.create({
  item: { columnGap: spacing.sm },
  file: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  fileRow: { minHeight: 40, paddingLeft: spacing.md },
  name: { flexShrink: 1 },
});
