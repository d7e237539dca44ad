import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountAndDateFields } from '../../../components/forms/AmountAndDateFields';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/ui/Card';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import type { AmountAndNoteValues } from '../amountAndNoteForm';

interface AmountAndNoteCardProps {
  amountLabel: string;
  notePlaceholder: string;
}

/** The fields that an expense and a withdrawal share. It needs a `FormProvider`. */
export function AmountAndNoteCard({
  amountLabel,
  notePlaceholder,
}: AmountAndNoteCardProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AmountAndNoteValues>();
  const today = useAppSelector(selectToday);
  return (
    <Card>
      <AmountAndDateFields
        control={control}
        name="amount"
        dateName="date"
        label={amountLabel}
        today={today}
      />
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={notePlaceholder}
        isLast
      />
    </Card>
  );
}
