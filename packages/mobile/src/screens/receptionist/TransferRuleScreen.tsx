import { Button, ListGroup, OptionRow } from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { TransferCondition, type TransferRule } from '../../data/api/generated';
import { UpdateReceptionistBody } from '../../data/api/generatedSchemas';
import { useUpdateReceptionistMutation } from '../../data/receptionist';
import type { RootScreenProps } from '../../navigation/routes';
import { TransferHoursFields } from './TransferHoursFields';

const NEW_RULE: TransferRule = {
  condition: 'hours',
  number: '',
  topic: '',
  weekdays: [1, 2, 3, 4, 5],
  start: '09:00',
  end: '18:00',
};

const ruleSchema = UpdateReceptionistBody.shape.transferRules
  .unwrap()
  .element.refine(({ condition, topic }) => condition !== 'topic' || topic.trim() !== '', {
    path: ['topic'],
  })
  .refine(
    ({ condition, weekdays, start, end }) =>
      condition !== 'hours' || (weekdays.length > 0 && start < end),
    {
      path: ['weekdays'],
    },
  );

/** `ruleIndex` is the length of `rules` for a new rule. */
export function TransferRuleScreen({ route }: RootScreenProps<'TransferRule'>): ReactNode {
  const { t } = useTranslation('receptionist');
  const { rules, ruleIndex } = route.params;
  const update = useUpdateReceptionistMutation();
  const { control, formState, handleSubmit } = useForm<TransferRule>({
    resolver: zodResolver(ruleSchema),
    defaultValues: rules[ruleIndex] ?? NEW_RULE,
  });
  const { field: conditionField } = useController({ control, name: 'condition' });

  function replaceRule(replacement: TransferRule[]): void {
    update.mutate({
      transferRules: [...rules.slice(0, ruleIndex), ...replacement, ...rules.slice(ruleIndex + 1)],
    });
  }

  return (
    <FormScreen
      title={t('transfers.ruleTitle')}
      isDirty={formState.isDirty}
      saveStatus={update.status}
      onSave={handleSubmit((rule) => replaceRule([rule]))}
    >
      <FormTextField
        control={control}
        name="number"
        label={t('transfers.number')}
        placeholder={t('transfers.numberPlaceholder')}
        inputMode="tel"
        returnKeyType="done"
      />
      <ListGroup>
        {Object.values(TransferCondition).map((condition) => (
          <OptionRow
            key={condition}
            label={t(`transfers.conditions.${condition}`)}
            description={t(`transfers.explanations.${condition}`)}
            selected={conditionField.value === condition}
            onPress={() => conditionField.onChange(condition)}
          />
        ))}
      </ListGroup>
      {conditionField.value === 'hours' && <TransferHoursFields control={control} />}
      {conditionField.value === 'topic' && (
        <FormTextField
          control={control}
          name="topic"
          label={t('transfers.topic')}
          placeholder={t('transfers.topicPlaceholder')}
        />
      )}
      {ruleIndex < rules.length && (
        <Button label={t('transfers.remove')} icon={Trash} onPress={() => replaceRule([])} />
      )}
    </FormScreen>
  );
}
