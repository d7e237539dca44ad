import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountAndDateFields } from '../../../components/forms/AmountAndDateFields';
import {
  createPastDateSchema,
  optionalTextSchema,
  positiveMoneySchema,
} from '../../../components/forms/fieldSchemas';
import { TextField } from '../../../components/forms/TextField';
import { CATEGORY_ICONS } from '../../../components/icons';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { EXPENSE_CATEGORIES } from '../../../domain/records';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import { saveExpense } from '../../../state/thunks/expenses';
import { DeleteRecordButton } from '../../records/components/DeleteRecordButton';
import { RepeatSaleShortcut } from '../../records/components/RepeatSaleShortcut';
import { useEditedRecord } from '../../records/hooks/useEditedRecord';
import { useRecordForm, type RecordFormProps } from '../../records/hooks/useRecordForm';
import { useDeleteExpense } from '../hooks/useDeleteExpense';

export function ExpenseForm(props: RecordFormProps): ReactNode {
  const { params, onSwitch } = props;
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const expense = useEditedRecord('expenses', params.recordId);
  const confirmDeletion = useDeleteExpense();

  const { form, saveButtonProps } = useRecordForm(props, {
    schema: z.object({
      date: createPastDateSchema(today),
      amount: positiveMoneySchema,
      category: z.enum(EXPENSE_CATEGORIES),
      note: optionalTextSchema,
    }),
    defaultValues: {
      date: expense?.date ?? today,
      amount: expense?.amount ?? null,
      category: expense?.category ?? params.category ?? 'other',
      note: expense?.note ?? '',
    },
    prepareSave: async input => saveExpense(input, expense),
  });
  const { field: categoryField } = useController({ control: form.control, name: 'category' });

  return (
    <ScrollBody footer={<Button {...saveButtonProps} />}>
      <Card>
        <AmountAndDateFields
          control={form.control}
          name="amount"
          dateName="date"
          label={t('expenses.form.amount')}
          today={today}
        />
        <TextField
          control={form.control}
          name="note"
          label={t('common.note')}
          placeholder={t('expenses.form.noteExample')}
          isLast
        />
      </Card>
      <Card>
        <Text role="heading" variant="heading">
          {t('expenses.form.category')}
        </Text>
        <ChipRow variant="wrap">
          {EXPENSE_CATEGORIES.map(category => (
            <Chip
              key={category}
              role="radio"
              icon={CATEGORY_ICONS[category]}
              label={t(`expenses.categories.${category}`)}
              isSelected={category === categoryField.value}
              onPress={() =>
                category === 'refunds'
                  ? onSwitch({ kind: 'refunds' })
                  : categoryField.onChange(category)
              }
            />
          ))}
        </ChipRow>
      </Card>
      <Notice tone="blue" icon="package-variant-closed" message={t('expenses.form.stockNote')} />
      {expense ? (
        <DeleteRecordButton {...props} onDelete={() => confirmDeletion(expense)} />
      ) : (
        <RepeatSaleShortcut onSwitch={onSwitch} />
      )}
    </ScrollBody>
  );
}
