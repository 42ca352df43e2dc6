import {
  colors,
  Column,
  IconButton,
  ListRow,
  RowListSkeleton,
  SCREEN_MARGIN,
  Sheet,
} from '@courlis/ui';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import File from 'lucide-react-native/icons/file';
import Folder from 'lucide-react-native/icons/folder';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ErrorBanner } from '../../components/ErrorBanner';
import { QueryView } from '../../components/QueryView';
import type { DriveEntryResponse, UploadResponse } from '../../data/api/generated';
import {
  useDriveEntriesQuery,
  useIntegration,
  useUploadFromDriveMutation,
} from '../../data/integrations';
import { formatFileSize } from '../../i18n/formats';

interface DrivePickerProps {
  onPick: (upload: UploadResponse) => void;
}

function DriveBrowser({ onPick }: DrivePickerProps): ReactNode {
  const { t } = useTranslation('integrations');
  const [segments, setSegments] = useState<string[]>([]);
  const query = useDriveEntriesQuery(segments.join('/'));
  const upload = useUploadFromDriveMutation();

  function renderEntry({ name, isDirectory, size }: DriveEntryResponse): ReactNode {
    const path = [...segments, name].join('/');
    if (isDirectory) {
      return (
        <ListRow
          key={name}
          icon={Folder}
          label={name}
          onPress={() => setSegments([...segments, name])}
        />
      );
    }
    const isUploading = upload.isPending && upload.variables === path;
    return (
      <ListRow
        key={name}
        icon={File}
        label={name}
        detail={formatFileSize(size)}
        chevron={false}
        disabled={upload.isPending}
        trailing={isUploading && <ActivityIndicator size={16} color={colors.primary} />}
        onPress={() => upload.mutate(path, { onSuccess: (result) => onPick(result) })}
      />
    );
  }

  return (
    <>
      <Column style={styles.error}>
        <ErrorBanner error={upload.error} />
      </Column>
      {segments.length > 0 && (
        <ListRow
          icon={CornerLeftUp}
          label={t('drive.parentDirectory')}
          description={segments.join(' / ')}
          chevron={false}
          onPress={() => setSegments(segments.slice(0, -1))}
        />
      )}
      <QueryView query={query} skeleton={<RowListSkeleton rowCount={3} />}>
        {(entries) =>
          entries.length === 0 ? <ListRow label={t('drive.empty')} /> : entries.map(renderEntry)
        }
      </QueryView>
    </>
  );
}

/** Renders nothing until a drive is connected. */
export function DrivePickerButton({ onPick }: DrivePickerProps): ReactNode {
  const { t } = useTranslation('integrations');
  const [isOpen, setIsOpen] = useState(false);
  if (!useIntegration('drive')) {
    return null;
  }
  return (
    <>
      <IconButton icon={HardDrive} label={t('drive.attach')} onPress={() => setIsOpen(true)} />
      <Sheet isList visible={isOpen} title={t('drive.attach')} onClose={() => setIsOpen(false)}>
        <DriveBrowser
          onPick={(upload) => {
            setIsOpen(false);
            onPick(upload);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SCREEN_MARGIN },
});
