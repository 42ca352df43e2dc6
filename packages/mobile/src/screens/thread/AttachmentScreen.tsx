import { IconButton } from '@courlis/ui';
import type { ReactNode } from 'react';
import { getPreviewKind } from '../../components/attachmentTypes';
import { FilePreviewScreen } from '../../components/FilePreviewScreen';
import { useAttachmentFileQuery } from '../../data/threadMessages';
import type { RootScreenProps } from '../../navigation/routes';
import { useSaveToDriveAction } from '../connectors/connectorActions';

export function AttachmentScreen({ route }: RootScreenProps<'Attachment'>): ReactNode {
  const attachment = route.params;
  const fileQuery = useAttachmentFileQuery(attachment);
  const driveAction = useSaveToDriveAction(attachment.id);
  return (
    <FilePreviewScreen
      title={attachment.name}
      fileQuery={fileQuery}
      isPdf={getPreviewKind(attachment) === 'pdf'}
      headerActions={driveAction && <IconButton {...driveAction} />}
    />
  );
}
