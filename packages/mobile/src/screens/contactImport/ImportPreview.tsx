import {
  Avatar,
  Banner,
  Button,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { ContactField, ContactImportReport } from '../../data/api/generated';
import { useImportContactsMutation, useImportPreviewQuery } from '../../data/contactTransfers';
import { formatPhoneNumber } from '../../i18n/formats';
import type { LocalFile } from '../../runtime/services';
import { ColumnMapping } from './ColumnMapping';
import { ImportCounts, SkippedRows } from './ImportReport';

function ImportResult({ report }: { report: ContactImportReport }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useNavigation();
  return (
    <Screen
      header={<StackHeader title={t('import.title')} />}
      footer={
        <Button label={t('common:done')} variant="primary" onPress={() => navigation.goBack()} />
      }
    >
      <ScrollContent>
        <Banner icon={CircleCheck} tone="primary" message={t('import.finished')} />
        <ImportCounts report={report} />
        <SkippedRows report={report} />
      </ScrollContent>
    </Screen>
  );
}

function SampleContacts({ report }: { report: ContactImportReport }): ReactNode {
  const { t } = useTranslation('contacts');
  return (
    <Section title={t('import.preview')}>
      <ListGroup>
        {report.sampleContacts.map(({ name, emails, phones, company }, index) => {
          const [label = '', ...details] = [
            name,
            ...emails,
            ...phones.map(formatPhoneNumber),
            company,
          ].filter(Boolean);
          return (
            <ListRow
              key={index}
              leading={<Avatar name={label} />}
              label={label}
              description={details.join(' · ')}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

export function ImportPreview({
  file,
  onChangeFile,
}: {
  file: LocalFile;
  onChangeFile: () => void;
}): ReactNode {
  const { t } = useTranslation('contacts');
  const [columnFields, setColumnFields] = useState<ContactField[]>([]);
  const preview = useImportPreviewQuery(file, columnFields);
  const contactImport = useImportContactsMutation(file);
  const count = preview.data ? preview.data.createdCount + preview.data.updatedCount : 0;

  if (contactImport.data) {
    return <ImportResult report={contactImport.data} />;
  }
  return (
    <Screen
      header={<StackHeader title={t('import.title')} />}
      footer={
        <Button
          label={t('import.submit', { count })}
          variant="primary"
          disabled={count === 0}
          loading={contactImport.isPending || preview.isPlaceholderData}
          onPress={() => contactImport.mutate(columnFields)}
        />
      }
    >
      <Banner
        icon={FileText}
        tone="neutral"
        message={file.name}
        action={{ label: t('import.changeFile'), onPress: onChangeFile }}
        inset
      />
      <QueryView query={preview}>
        {(report) => (
          <ScrollContent>
            <ImportCounts report={report} />
            {report.sampleContacts.length > 0 && <SampleContacts report={report} />}
            {report.columns.length > 0 && (
              <ColumnMapping columns={report.columns} onChange={setColumnFields} />
            )}
            <SkippedRows report={report} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
