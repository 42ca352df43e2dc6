import { ListGroup, ToggleRow } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import type { EventSource } from '../../data/api/generated';
import { useCreateEventMutation, useUpdateEventMutation } from '../../data/events';
import type { RootScreenProps } from '../../navigation/routes';
import {
  buildEventChanges,
  buildEventRequest,
  eventFormSchema,
  type EventFormValues,
  getEventValues,
  getNewEventValues,
} from './eventFormValues';
import { EventGuestFields } from './EventGuestFields';
import { EventTimeFields } from './EventTimeFields';

interface EventFormProps {
  title: string;
  source: EventSource;
  initialValues: EventFormValues;
  save: Pick<UseMutationResult, 'status' | 'error'>;
  onSubmit: (values: EventFormValues) => void;
}

function EventForm({ title, source, initialValues, save, onSubmit }: EventFormProps): ReactNode {
  const { t } = useTranslation('calendar');
  const form = useForm({ resolver: zodResolver(eventFormSchema), defaultValues: initialValues });
  const { control } = form;
  const { field: videoField } = useController({ control, name: 'hasVideo' });
  const { field: busyField } = useController({ control, name: 'isBusy' });
  const isOwnEvent = source !== 'external';
  return (
    <FormScreen
      title={title}
      isDirty={form.formState.isDirty}
      saveStatus={save.status}
      onSave={form.handleSubmit(onSubmit)}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        autoFocus={!initialValues.title}
        returnKeyType="done"
      />
      <EventTimeFields control={control} />
      {isOwnEvent && <EventGuestFields form={form} saveError={save.error} />}
      <ListGroup>
        {isOwnEvent && (
          <ToggleRow
            icon={Video}
            label={t('form.video')}
            description={t('form.videoHint')}
            value={videoField.value}
            onChange={videoField.onChange}
          />
        )}
        <ToggleRow
          icon={CalendarOff}
          label={t('form.busy')}
          description={t('form.busyHint')}
          value={busyField.value}
          onChange={busyField.onChange}
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="location"
        label={t('form.location')}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('notes')}
        hint={source === 'manual' ? t('form.notesHint') : undefined}
        multiline
      />
    </FormScreen>
  );
}

export function NewEventScreen({ route }: RootScreenProps<'NewEvent'>): ReactNode {
  const { t } = useTranslation('calendar');
  const save = useCreateEventMutation();
  const [id] = useState(() => generateUuid());
  const [initialValues] = useState(() =>
    getNewEventValues(route.params.date, route.params.contact ?? null),
  );
  return (
    <EventForm
      title={t('newEvent')}
      source="manual"
      initialValues={initialValues}
      save={save}
      onSubmit={(values) => save.mutate({ id, ...buildEventRequest(values) })}
    />
  );
}

export function EditEventScreen({ route }: RootScreenProps<'EditEvent'>): ReactNode {
  const { t } = useTranslation('calendar');
  const { event } = route.params;
  const save = useUpdateEventMutation(event.id);
  const initialValues = getEventValues(event);
  return (
    <EventForm
      title={t('editEvent')}
      source={event.source}
      initialValues={initialValues}
      save={save}
      onSubmit={(values) => save.mutate(buildEventChanges(initialValues, values))}
    />
  );
}
