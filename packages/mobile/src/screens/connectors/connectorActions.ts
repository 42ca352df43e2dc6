import { type IconSource, showSnackbar } from '@courlis/ui';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import type { NoteRequest } from '../../data/api/generated';
import {
  useIntegration,
  useSaveNoteMutation,
  useSaveToDriveMutation,
} from '../../data/integrations';

interface ConnectorAction {
  label: string;
  icon: IconSource;
  onPress: () => void;
}

/** Returns undefined until a notes app is connected. */
export function useSaveNoteAction(request: NoteRequest): ConnectorAction | undefined {
  const { t } = useTranslation('integrations');
  const { mutate } = useSaveNoteMutation();
  return (
    useIntegration('notes') && {
      label: t('notes.save'),
      icon: NotebookPen,
      onPress: () => mutate(request, { onSuccess: () => showSnackbar(t('notes.saved')) }),
    }
  );
}

/** Returns undefined until a drive is connected. */
export function useSaveToDriveAction(attachmentId: string): ConnectorAction | undefined {
  const { t } = useTranslation('integrations');
  const { mutate } = useSaveToDriveMutation();
  return (
    useIntegration('drive') && {
      label: t('drive.save'),
      icon: HardDriveUpload,
      onPress: () =>
        mutate(attachmentId, { onSuccess: ({ path }) => showSnackbar(t('drive.saved', { path })) }),
    }
  );
}
