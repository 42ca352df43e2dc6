import { FieldError, ListGroup, Section, ToggleRow } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import { AssistantScope, type AssistantTokenCreate } from '../../data/api/generated';
import { CreateAssistantTokenBody } from '../../data/api/generatedSchemas';

const ALL_SCOPES = Object.values(AssistantScope);

export function useTokenForm(
  defaultValues: AssistantTokenCreate,
): UseFormReturn<AssistantTokenCreate> {
  return useForm({ resolver: zodResolver(CreateAssistantTokenBody), defaultValues });
}

export function TokenFields({ control }: { control: Control<AssistantTokenCreate> }): ReactNode {
  const { t } = useTranslation('assistants');
  const { field, fieldState } = useController({ control, name: 'scopes' });

  function setScope(changedScope: AssistantScope, isGranted: boolean): void {
    field.onChange(
      ALL_SCOPES.filter((scope) =>
        scope === changedScope ? isGranted : field.value.includes(scope),
      ),
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label={t('tokens.label')}
        placeholder={t('tokens.labelPlaceholder')}
        returnKeyType="done"
      />
      <Section title={t('tokens.scopes')}>
        {fieldState.invalid && <FieldError message={t('tokens.scopeRequired')} />}
        <ListGroup>
          {ALL_SCOPES.map((scope) => (
            <ToggleRow
              key={scope}
              label={t(`scopes.${scope}.name`)}
              description={t(`scopes.${scope}.description`)}
              value={field.value.includes(scope)}
              onChange={(isGranted) => setScope(scope, isGranted)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
