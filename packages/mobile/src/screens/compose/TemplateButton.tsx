import { ActionSheet, IconButton } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MessageTemplateResponse } from '../../data/api/generated';
import type { DraftContent } from '../../data/compose/draftStore';
import { fillTemplateFields } from '../../data/compose/templateFields';
import { useTemplateListQuery } from '../../data/messageTemplates';

export function TemplateButton({ onInsert }: { onInsert: (text: string) => void }): ReactNode {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const { getValues, setValue } = useFormContext<DraftContent>();
  const templates = useTemplateListQuery().data ?? [];
  const [isOpen, setIsOpen] = useState(false);

  function applyTemplate(template: MessageTemplateResponse): void {
    const [recipient] = getValues('to');
    if (!getValues('subject')) {
      setValue('subject', fillTemplateFields(template.subject, recipient));
    }
    onInsert(fillTemplateFields(template.bodyText, recipient));
  }

  return (
    <>
      <IconButton
        icon={NotepadText}
        label={t('templates.insert')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('templates.insert')}
        onClose={() => setIsOpen(false)}
        actions={[
          ...templates.map((template) => ({
            icon: NotepadText,
            label: template.name,
            description: template.subject,
            onPress: () => applyTemplate(template),
          })),
          {
            icon: Plus,
            label: t('templates.create'),
            onPress: () => navigation.navigate('TemplateEditor'),
          },
        ]}
      />
    </>
  );
}
