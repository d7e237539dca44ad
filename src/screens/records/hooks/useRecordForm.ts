import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useSaveFeedback } from '../../../components/hooks/useSaveFeedback';
import { getMonth, type IsoDate } from '../../../domain/dates';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectCurrentMonth } from '../../../state/selectors/session';
import type { AppThunk } from '../../../state/store';
import type { RecordFormParams } from '../../routes';
import { useShowSavedRecord } from './useShowSavedRecord';

/** What `RecordFormScreen` passes to the form of each record kind. */
export interface RecordFormProps {
  params: RecordFormParams;
  onDirtyChange(isDirty: boolean): void;
  /** Shows another form, after asking about unsaved edits. */
  onSwitch(params: RecordFormParams): void;
  /** Leaves the screen after a save or a deletion. */
  onClose(): void;
}

interface RecordFormOptions<Values extends FieldValues, Input> {
  schema: z.ZodType<Input, Values>;
  defaultValues: DefaultValues<Values>;
  /** Returns the thunk that stores `input`, or null to stay on the form. */
  prepareSave(input: Input): Promise<AppThunk<Promise<boolean>> | null>;
}

interface RecordForm<Values extends FieldValues, Input> {
  form: UseFormReturn<Values, unknown, Input>;
  saveButtonProps: { label: string; isLoading: boolean; onPress(): void };
}

export function useRecordForm<Values extends FieldValues, Input extends { date: IsoDate }>(
  { params, onDirtyChange, onClose }: RecordFormProps,
  { schema, defaultValues, prepareSave }: RecordFormOptions<Values, Input>,
): RecordForm<Values, Input> {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const showSavedRecord = useShowSavedRecord();
  const form = useForm<Values, unknown, Input>({ defaultValues, resolver: zodResolver(schema) });
  const { isDirty } = form.formState;
  // The screen still takes taps during its closing animation.
  const isSavedRef = useRef(false);

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const [onPress, isLoading] = useAsyncAction(
    form.handleSubmit(async input => {
      const thunk = !isSavedRef.current && (await prepareSave(input));
      if (thunk) {
        const monthNote =
          getMonth(input.date) === currentMonth
            ? undefined
            : t('records.savedInMonth', { month: formatDate(input.date, 'monthYear') });
        reportSave(await dispatch(thunk), t(`records.${params.kind}.saved`), monthNote);
        isSavedRef.current = true;
        showSavedRecord(params.kind, input.date);
        onClose();
      }
    }),
  );

  return { form, saveButtonProps: { label: t(`records.${params.kind}.save`), isLoading, onPress } };
}
