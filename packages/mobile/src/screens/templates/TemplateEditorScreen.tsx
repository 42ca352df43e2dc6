import {
  Button,
  Chip,
  Column,
  ConfirmDialog,
  IconButton,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Braces from 'lucide-react-native/icons/braces';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { FormTextField } from '../../components/FormTextField';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { MessageTemplateResponse } from '../../data/api/generated';
import { CreateMessageTemplateBody } from '../../data/api/generatedSchemas';
import {
  useDeleteTemplateMutation,
  useSaveTemplateMutation,
  useTemplateListQuery,
} from '../../data/messageTemplates';
import type { RootScreenProps } from '../../navigation/routes';

function TemplateForm({ template }: { template: MessageTemplateResponse | undefined }): ReactNode {
  const { t } = useTranslation(['compose', 'common']);
  const navigation = useNavigation();
  const saveMutation = useSaveTemplateMutation(template?.id);
  const deleteMutation = useDeleteTemplateMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const cursorIndex = useRef(Infinity);
  const { control, formState, getValues, setValue, setFocus, handleSubmit } = useForm({
    resolver: zodResolver(CreateMessageTemplateBody),
    defaultValues: template ?? { name: '', subject: '', bodyText: '' },
  });
  const isFinished = saveMutation.isSuccess || deleteMutation.isSuccess;

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function insertFirstNameField(): void {
    const text = getValues('bodyText');
    const index = cursorIndex.current;
    setValue('bodyText', text.slice(0, index) + t('templates.firstNameField') + text.slice(index), {
      shouldDirty: true,
    });
  }

  return (
    <Screen
      header={
        <StackHeader title={t(template ? 'templates.edit' : 'templates.create')}>
          {template && (
            <IconButton
              icon={Trash}
              label={t('templates.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </StackHeader>
      }
      footer={
        <Button
          variant="primary"
          label={t('common:save')}
          loading={saveMutation.isPending}
          onPress={handleSubmit((request) => saveMutation.mutate(request))}
        />
      }
    >
      <ScrollContent>
        <FormTextField
          control={control}
          name="name"
          label={t('templates.name')}
          autoFocus={!template}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('subject')}
        />
        <FormTextField
          control={control}
          name="subject"
          label={t('templates.subject')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('bodyText')}
        />
        <Column gap="xs">
          <FormTextField
            control={control}
            name="bodyText"
            label={t('editor.label')}
            multiline
            onSelectionChange={({ nativeEvent }) => {
              cursorIndex.current = nativeEvent.selection.end;
            }}
            style={styles.body}
          />
          <Row>
            <Chip
              icon={Braces}
              label={t('templates.insertFirstName')}
              onPress={insertFirstNameField}
            />
          </Row>
          <Text variant="caption" color="textTertiary">
            {t('templates.firstNameHint')}
          </Text>
        </Column>
      </ScrollContent>
      <DiscardChangesGuard enabled={formState.isDirty && !isFinished} />
      {template && (
        <ConfirmDialog
          visible={isConfirmingDeletion}
          title={t('templates.deleteTitle')}
          message={t('templates.deleteMessage', { name: template.name })}
          confirmLabel={t('common:delete')}
          loading={deleteMutation.isPending}
          onConfirm={() => deleteMutation.mutate(template.id)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

export function TemplateEditorScreen({ route }: RootScreenProps<'TemplateEditor'>): ReactNode {
  const templateId = route.params?.templateId;
  const query = useTemplateListQuery();
  if (templateId && !query.data) {
    return (
      <Screen header={<StackHeader />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <TemplateForm template={query.data?.find(({ id }) => id === templateId)} />;
}

const styles = StyleSheet.create({
  body: { minHeight: 200 },
});
