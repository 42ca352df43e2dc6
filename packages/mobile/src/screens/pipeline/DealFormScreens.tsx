import { ListGroup, ListRow, SelectRow } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { ContactPickerSheet } from '../../components/crm/ContactPickerSheet';
import { ContactRow } from '../../components/crm/ContactRow';
import { RecordNotesFields } from '../../components/crm/RecordNotesFields';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import type { DealCreate, DealResponse } from '../../data/api/generated';
import { CreateDealBody } from '../../data/api/generatedSchemas';
import { isFieldRefused } from '../../data/apiError';
import { useCreateDealMutation, useUpdateDealMutation } from '../../data/deals';
import { formatNumber } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { listStageOptions } from './stageChanges';

const CURRENCY_OPTIONS = 'EUR USD GBP CHF CAD AUD SEK NOK DKK PLN MAD XOF JPY'
  .split(' ')
  .map((value) => ({ value, label: value }));

interface DealFormProps {
  title: string;
  deal: Partial<DealResponse>;
  save: Pick<UseMutationResult, 'status' | 'error'> & { mutate(values: DealCreate): void };
}

function getInitialValues(deal: Partial<DealResponse>): DealCreate {
  const {
    id = generateUuid(),
    title = '',
    value,
    currency = 'EUR',
    stage = 'new',
    notes = '',
    nextAction = '',
    nextActionDate = null,
  } = deal;
  return {
    id,
    title,
    value: value ? formatNumber(Number(value), 2) : '',
    currency,
    stage,
    notes,
    nextAction,
    nextActionDate,
  };
}

function DealForm({ title, deal, save }: DealFormProps): ReactNode {
  const { t } = useTranslation('pipeline');
  const form = useForm({
    resolver: zodResolver(CreateDealBody),
    defaultValues: getInitialValues(deal),
  });
  const { control } = form;
  const { field: currencyField } = useController({ control, name: 'currency' });
  const { field: stageField } = useController({ control, name: 'stage' });
  const [contact, setContact] = useState(deal.contact);
  const [isPickingContact, setIsPickingContact] = useState(false);
  const submitForm = form.handleSubmit((values) =>
    save.mutate({ ...values, value: values.value || '0', contactId: contact?.id ?? null }),
  );

  return (
    <FormScreen
      title={title}
      isDirty={form.formState.isDirty || contact !== deal.contact}
      saveStatus={save.status}
      onSave={submitForm}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        autoFocus={!deal.title}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('value')}
      />
      <FormTextField
        control={control}
        name="value"
        label={t('form.value')}
        placeholder="0"
        inputMode="decimal"
        returnKeyType="done"
        error={isFieldRefused(save.error, 'value') ? t('form.invalidValue') : undefined}
      />
      <ListGroup>
        <SelectRow
          icon={Coins}
          label={t('form.currency')}
          options={CURRENCY_OPTIONS}
          value={currencyField.value}
          onChange={currencyField.onChange}
        />
        <SelectRow
          icon={SquareKanban}
          label={t('form.stage')}
          options={listStageOptions()}
          value={stageField.value}
          onChange={stageField.onChange}
        />
        {contact ? (
          <ContactRow contact={contact} onPress={() => setIsPickingContact(true)} />
        ) : (
          <ListRow
            icon={UserRound}
            label={t('form.chooseContact')}
            onPress={() => setIsPickingContact(true)}
          />
        )}
      </ListGroup>
      <FormProvider {...form}>
        <RecordNotesFields />
      </FormProvider>
      <ContactPickerSheet
        visible={isPickingContact}
        title={t('form.chooseContact')}
        onSelect={setContact}
        onClose={() => setIsPickingContact(false)}
      />
    </FormScreen>
  );
}

export function NewDealScreen({ route }: RootScreenProps<'NewDeal'>): ReactNode {
  const { t } = useTranslation('pipeline');
  const save = useCreateDealMutation(route.params?.threadId);
  return <DealForm title={t('newDeal')} deal={route.params ?? {}} save={save} />;
}

export function EditDealScreen({ route }: RootScreenProps<'EditDeal'>): ReactNode {
  const { t } = useTranslation('pipeline');
  const save = useUpdateDealMutation(route.params.deal.id);
  return <DealForm title={t('editDeal')} deal={route.params.deal} save={save} />;
}
