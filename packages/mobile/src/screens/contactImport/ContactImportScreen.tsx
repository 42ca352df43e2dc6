import { EmptyState, Screen } from '@courlis/ui';
import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/StackHeader';
import { getServices, type LocalFile } from '../../runtime/services';
import { ImportPreview } from './ImportPreview';

export function ContactImportScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const [file, setFile] = useState<LocalFile>();
  const picker = useMutation({
    mutationFn: () => getServices().files.pickFiles({}),
    onSuccess: ([pickedFile]) => setFile(pickedFile ?? file),
  });
  useEffect(() => file && (() => void getServices().files.deleteFile(file)), [file]);

  if (file) {
    return <ImportPreview key={file.uri} file={file} onChangeFile={picker.mutate} />;
  }
  return (
    <Screen header={<StackHeader title={t('import.title')} />}>
      <EmptyState
        icon={FileDown}
        title={t('import.introTitle')}
        message={t('import.introMessage')}
        action={{ label: t('import.chooseFile'), variant: 'primary', onPress: picker.mutate }}
      />
    </Screen>
  );
}
