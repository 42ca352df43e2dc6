import { Chip, Column, ListGroup, ListRow, OptionRow, Row, Text } from '@courlis/ui';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import type { AttachmentReference } from '../../data/threadMessages';
import { getServices } from '../../runtime/services';
import { CONTENT_SOURCES, type LetterFormValues } from './letterForm';

interface ContentFieldsProps {
  threadPdfs: AttachmentReference[];
}

function PdfField({ threadPdfs }: ContentFieldsProps): ReactNode {
  const { t } = useTranslation('letters');
  const { field, fieldState } = useController<LetterFormValues, 'pdf'>({ name: 'pdf' });
  const picker = useMutation({
    mutationFn: () => getServices().files.pickFiles({ pdfOnly: true }),
    onSuccess: ([pickedFile]) => pickedFile && field.onChange({ pickedFile }),
  });
  return (
    <>
      <ListGroup>
        {threadPdfs.map(({ id, name }) => (
          <OptionRow
            key={id}
            icon={FileText}
            label={name}
            selected={field.value?.attachmentId === id}
            onPress={() => field.onChange({ attachmentId: id })}
          />
        ))}
        {field.value && !field.value.attachmentId && (
          <OptionRow
            selected
            icon={FileText}
            label={field.value.pickedFile?.name ?? t('form.currentPdf')}
            onPress={picker.mutate}
          />
        )}
        <ListRow icon={FolderOpen} label={t('form.pickPdf')} onPress={picker.mutate} />
      </ListGroup>
      {fieldState.error && (
        <Text role="alert" variant="caption" color="error">
          {fieldState.error.message}
        </Text>
      )}
    </>
  );
}

export function ContentFields({ threadPdfs }: ContentFieldsProps): ReactNode {
  const { t } = useTranslation('letters');
  const { control } = useFormContext<LetterFormValues>();
  const { field: sourceField } = useController({ control, name: 'source' });
  return (
    <Column gap="md">
      <Text role="heading" variant="heading">
        {t('documents.pdf')}
      </Text>
      <FormTextField control={control} name="subject" label={t('form.subject')} />
      <Row gap="sm">
        {CONTENT_SOURCES.map((source) => (
          <Chip
            key={source}
            label={t(`form.sources.${source}`)}
            selected={sourceField.value === source}
            onPress={() => sourceField.onChange(source)}
          />
        ))}
      </Row>
      {sourceField.value === 'pdf' ? (
        <PdfField threadPdfs={threadPdfs} />
      ) : (
        <FormTextField
          multiline
          control={control}
          name="text"
          label={t('form.text')}
          hint={t('form.textHint')}
        />
      )}
    </Column>
  );
}
