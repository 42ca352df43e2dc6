import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilePreviewScreen } from '../../components/FilePreviewScreen';
import { useLetterFileQuery } from '../../data/letters';
import type { RootScreenProps } from '../../navigation/routes';

export function LetterDocumentScreen({ route }: RootScreenProps<'LetterDocument'>): ReactNode {
  const { t } = useTranslation('letters');
  const { letterId, document } = route.params;
  const title = t(`documents.${document}`);
  const fileQuery = useLetterFileQuery(letterId, document, `${title}.pdf`);
  return <FilePreviewScreen isPdf title={title} fileQuery={fileQuery} />;
}
