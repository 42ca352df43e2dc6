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
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { getServices, type LocalFile, type PdfViewProps } from '../runtime/services';
import { QueryView } from './QueryView';
import { StackHeader } from './StackHeader';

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

interface FilePreviewScreenProps {
  title: string;
  fileQuery: UseQueryResult<LocalFile>;
  isPdf: boolean;
  headerActions?: ReactNode;
}

export function FilePreviewScreen({
  title,
  fileQuery,
  isPdf,
  headerActions,
}: FilePreviewScreenProps): ReactNode {
  const { t } = useTranslation(['thread', 'common']);
  const share = useMutation({
    mutationFn: (file: LocalFile) => getServices().files.shareFile(file),
  });
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const Preview = isPdf ? getServices().PdfView : ImageView;
  const shareAction = {
    label: t('common:share'),
    icon: Share,
    onPress: () => fileQuery.data && share.mutate(fileQuery.data),
  };

  return (
    <Screen
      header={
        <StackHeader title={title}>
          {headerActions}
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
