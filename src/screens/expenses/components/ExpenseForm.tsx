import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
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
import { selectProfile } from '../../../state/selectors/profile';
import { selectToday } from '../../../state/selectors/session';
import { saveExpense } from '../../../state/thunks/expenses';
import { createAmountAndNoteSchema, toAmountAndNoteValues } from '../../records/amountAndNoteForm';
import { AmountAndNoteCard } from '../../records/components/AmountAndNoteCard';
import { DeleteRecordButton } from '../../records/components/DeleteRecordButton';
import { RepeatSaleShortcut } from '../../records/components/RepeatSaleShortcut';
import { useEditedRecord } from '../../records/hooks/useEditedRecord';
import { useRecordForm, type RecordFormProps } from '../../records/hooks/useRecordForm';
import { useDeleteExpense } from '../hooks/useDeleteExpense';

export function ExpenseForm(props: RecordFormProps): ReactNode {
  const { params, onSwitch } = props;
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { activities } = useAppSelector(selectProfile);
  const isServiceOnly = activities.every(activity => activity === 'service');
  const expense = useEditedRecord('expenses', params.recordId);
  const confirmDeletion = useDeleteExpense();

  const { form, saveButtonProps } = useRecordForm(props, {
    schema: createAmountAndNoteSchema(today).extend({ category: z.enum(EXPENSE_CATEGORIES) }),
    defaultValues: {
      ...toAmountAndNoteValues(expense, today),
      category: expense?.category ?? params.category ?? 'other',
    },
    prepareSave: async input => saveExpense(input, expense),
  });
  const { field: categoryField } = useController({ control: form.control, name: 'category' });

  return (
    <ScrollBody footer={<Button {...saveButtonProps} />}>
      <FormProvider {...form}>
        <AmountAndNoteCard
          amountLabel={t('expenses.form.amount')}
          notePlaceholder={t('expenses.form.noteExample')}
        />
      </FormProvider>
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
      <Notice
        tone="blue"
        icon="package-variant-closed"
        message={t(isServiceOnly ? 'expenses.form.materialNote' : 'expenses.form.stockNote')}
      />
      {expense ? (
        <DeleteRecordButton {...props} onDelete={() => confirmDeletion(expense)} />
      ) : (
        <RepeatSaleShortcut onSwitch={onSwitch} />
      )}
    </ScrollBody>
  );
}
