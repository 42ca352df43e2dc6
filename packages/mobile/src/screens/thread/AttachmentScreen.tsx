import {
  Column,
  EmptyState,
  IconButton,
  radius,
  Screen,
  SCREEN_MARGIN,
  Skeleton,
  SkeletonBlock,
} from '@courlis/ui';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import { useAttachmentFileQuery, useShareAttachmentMutation } from '../../data/threadMessages';
import type { RootScreenProps } from '../../navigation/routes';
import { getServices, type PdfViewProps } from '../../runtime/services';
import { getPreviewKind } from './attachmentTypes';

const MAX_ZOOM_SCALE = 4;

function ImageView({ file, onError }: PdfViewProps): ReactNode {
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
      <Image
        accessible
        aria-label={file.name}
        source={{ uri: file.uri }}
        resizeMode="contain"
        onError={onError}
        style={styles.fill}
      />
    </ScrollView>
  );
}

function PageSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column style={styles.skeleton}>
        <SkeletonBlock height={420} borderRadius={radius.card} />
      </Column>
    </Skeleton>
  );
}

export function AttachmentScreen({ route }: RootScreenProps<'Attachment'>): ReactNode {
  const { t } = useTranslation(['thread', 'common']);
  const attachment = route.params;
  const fileQuery = useAttachmentFileQuery(attachment);
  const share = useShareAttachmentMutation();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const Preview = getPreviewKind(attachment) === 'pdf' ? getServices().PdfView : ImageView;
  const shareAction = {
    label: t('common:share'),
    icon: Share,
    onPress: () => share.mutate(attachment),
  };

  return (
    <Screen
      header={
        <StackHeader title={attachment.name}>
          <IconButton {...shareAction} disabled={!fileQuery.data} />
        </StackHeader>
      }
    >
      <QueryView query={fileQuery} skeleton={<PageSkeleton />}>
        {(file) =>
          hasPreviewFailed ? (
            <EmptyState
              icon={FileX}
              tone="neutral"
              title={t('attachment.noPreview.title')}
              message={t('attachment.noPreview.message')}
              action={shareAction}
            />
          ) : (
            <Preview file={file} onError={() => setHasPreviewFailed(true)} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  skeleton: { padding: SCREEN_MARGIN },
});
