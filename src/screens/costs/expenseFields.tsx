import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from './categoryIcons';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/forms/DateField';
import { MoneyField } from '../../components/forms/figureFields';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  type ExpenseFormOutput,
  type ExpenseFormValues,
  MAX_DESCRIPTION_LENGTH,
} from '../../utils/costs/expenseForm';
import {
  type AmountHistory,
  EXPENSE_CATEGORIES,
  getLatestAmount,
  RECURRENCES,
} from '../../utils/costs/expenses';
import { formatAmountInput, formatCompactGbp, parseAmount } from '../../utils/format/money';
import { formatDate } from '../../utils/time/plainDates';

interface FieldsProps {
  control: Control<ExpenseFormValues, unknown, ExpenseFormOutput>;
}

export function AmountFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const [amountText, history, recurrence] = useWatch({
    control,
    name: ['amountGbp', 'history', 'recurrence'],
  });
  const fromDateField = useController({ control, name: 'amountFromDate' }).field;
  const isAmountChanged =
    history !== null &&
    recurrence !== 'once' &&
    parseAmount(amountText) !== getLatestAmount(history);
  return (
    <ListCard>
      <MoneyField control={control} name="amountGbp" label={t('costs.form.amount')} />
      {isAmountChanged && (
        <DateField
          label={t('costs.form.amountFromDate')}
          value={fromDateField.value}
          onChange={fromDateField.onChange}
        />
      )}
      <TextField
        control={control}
        name="description"
        label={t('costs.form.description')}
        placeholder={t('costs.form.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </ListCard>
  );
}

export function CategoryChips({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  return (
    <Section title={t('costs.form.category')}>
      <Row gap={0} isWrapping style={{ columnGap: 8 }}>
        {EXPENSE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`costs.categories.${category}`)}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </Row>
    </Section>
  );
}

export function ScheduleFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const recurrenceField = useController({ control, name: 'recurrence' }).field;
  const dateField = useController({ control, name: 'date' }).field;
  const { field: endDateField, fieldState: endDateState } = useController({
    control,
    name: 'endDate',
  });
  const isRepeating = recurrenceField.value !== 'once';
  return (
    <Section title={t('costs.form.schedule')}>
      <SegmentedControl
        options={RECURRENCES.map((value) => ({ value, label: t(`costs.recurrences.${value}`) }))}
        value={recurrenceField.value}
        onChange={recurrenceField.onChange}
      />
      <ListCard>
        <DateField
          label={t(isRepeating ? 'costs.form.firstDate' : 'costs.form.date')}
          value={dateField.value}
          onChange={dateField.onChange}
        />
        {isRepeating && (
          <DateField
            label={t('costs.form.endDate')}
            minDate={dateField.value}
            value={endDateField.value}
            errorMessage={endDateState.error?.message}
            onChange={endDateField.onChange}
            onClear={() => endDateField.onChange(null)}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function AmountHistorySection({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const recurrence = useWatch({ control, name: 'recurrence' });
  const amountField = useController({ control, name: 'amountGbp' }).field;
  const historyField = useController({ control, name: 'history' }).field;
  const history = historyField.value;
  if (!history || history.amountChanges.length === 0 || recurrence === 'once') return null;

  function changeHistory(newHistory: AmountHistory): void {
    historyField.onChange(newHistory);
    amountField.onChange(formatAmountInput(getLatestAmount(newHistory)));
  }

  return (
    <Section title={t('costs.form.history')}>
      <ListCard>
        <ListRow
          title={formatCompactGbp(history.amountGbp)}
          caption={t('costs.form.firstAmount')}
        />
        {history.amountChanges.map((change) => (
          <ListRow
            key={change.fromDate}
            title={formatCompactGbp(change.amountGbp)}
            caption={t('costs.form.changeFrom', { date: formatDate(change.fromDate) })}
            trailing={
              <IconButton
                icon="close-circle"
                color="textSecondary"
                label={t('costs.form.removeChange', { date: formatDate(change.fromDate) })}
                onPress={() =>
                  changeHistory({
                    ...history,
                    amountChanges: history.amountChanges.filter((other) => other !== change),
                  })
                }
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
