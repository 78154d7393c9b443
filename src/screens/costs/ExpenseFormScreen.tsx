import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountFields, AmountHistorySection, CategoryChips, ScheduleFields } from './expenseFields';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { Text } from '../../components/Text';
import { useToday } from '../../state/clock';
import { useRecordEditor } from '../../state/logbook/recordEditor';
import {
  convertToExpense,
  expenseFormSchema,
  getExpenseFormValues,
} from '../../utils/costs/expenseForm';
import { getExpenseTitle } from '../../utils/costs/expenses';
import { useRecordFormActions } from '../logbook/useRecordFormActions';
import type { ScreenProps } from '../navigation/types';

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const editor = useRecordEditor('expense', route.params?.expenseId);
  const { existing } = editor;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: getExpenseFormValues(existing, today),
  });
  const { saveAndLeave, deleteAndLeave } = useRecordFormActions(editor, formState.isDirty);
  const submitExpense = handleSubmit((values) =>
    saveAndLeave(convertToExpense(existing?.id ?? randomUUID(), values), t('costs.form.saved')),
  );

  return (
    <FormScreen
      title={t(route.params ? 'costs.form.editTitle' : 'costs.form.addTitle')}
      submit={{
        label: t('costs.form.save'),
        onPress: submitExpense,
        isBusy: formState.isSubmitting,
      }}
      submitCount={formState.submitCount}
    >
      <AmountFields control={control} />
      <CategoryChips control={control} />
      <ScheduleFields control={control} />
      <AmountHistorySection control={control} />
      {existing && (
        <Button
          variant="destructive"
          label={t('costs.form.delete')}
          onPress={() =>
            deleteAndLeave(existing, t('costs.form.deleted', { title: getExpenseTitle(existing) }))
          }
        />
      )}
      {existing && existing.recurrence !== 'once' && (
        <Text variant="caption" align="center">
          {t('costs.form.deleteHint')}
        </Text>
      )}
    </FormScreen>
  );
}
