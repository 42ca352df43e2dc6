import { Button, IconButton, Sheet } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/FormTextField';

const SCHEME_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
const URL_PATTERN = /^(https?:\/\/[^\s/:.]+\.\S+|(mailto|tel):\S+)$/i;

const linkSchema = z.object({
  url: z
    .string()
    .trim()
    .overwrite((url) => (SCHEME_PATTERN.test(url) ? url : `https://${url}`))
    .regex(URL_PATTERN),
  label: z.string().trim(),
});

interface LinkButtonProps {
  onInsert: (url: string, label: string) => void;
}

function LinkForm({ onInsert }: LinkButtonProps): ReactNode {
  const { t } = useTranslation('compose');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(linkSchema),
    defaultValues: { url: '', label: '' },
  });
  const submitForm = handleSubmit(({ url, label }) => onInsert(url, label));
  return (
    <>
      <FormTextField
        control={control}
        name="url"
        label={t('link.url')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('link.label')}
        hint={t('link.labelHint')}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('link.confirm')} variant="tonal" onPress={submitForm} />
    </>
  );
}

export function LinkButton({ onInsert }: LinkButtonProps): ReactNode {
  const { t } = useTranslation('compose');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Link} label={t('link.title')} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={t('link.title')} onClose={() => setIsOpen(false)}>
        <LinkForm
          onInsert={(url, label) => {
            setIsOpen(false);
            onInsert(url, label);
          }}
        />
      </Sheet>
    </>
  );
}
