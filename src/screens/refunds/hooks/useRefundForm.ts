import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { FormControl } from '../../../components/forms/useField';
import type { Refund } from '../../../domain/records';
import type { LinkedSale } from '../../../domain/refund';
import { getStoredAttachment, type Attachment } from '../../../services/attachments/attachment';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../state/hooks';
import { findLinkedSale } from '../../../state/selectors/refunds';
import { selectToday } from '../../../state/selectors/session';
import { saveRefund, storeAttachment } from '../../../state/thunks/refunds';
import { useRecordForm, type RecordFormProps } from '../../records/hooks/useRecordForm';
import { useSaleDefaults } from '../../sales/hooks/useSaleDefaults';
import { createInitialValues, updateDefaultedValues } from '../refundDefaults';
import { createRefundSchema, type RefundFormContext, type RefundFormValues } from '../refundForm';
import { useProblemToast } from './useProblemToast';

interface RefundFormState {
  control: FormControl<RefundFormValues>;
  saveButtonProps: ReturnType<typeof useRecordForm>['saveButtonProps'];
  linkedSale: LinkedSale | undefined;
  attachment: Attachment | undefined;
  changeAttachment(attachment: Attachment | undefined): void;
  /** Call it after the user changes the sale, type or amount, with the value that the field had. */
  updateDefaults(previousValues: Partial<RefundFormValues>): void;
}

export function useRefundForm(
  props: RecordFormProps,
  savedRefund: Refund | undefined,
): RefundFormState {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  const lastSaleChoices = useSaleDefaults();
  const reportProblem = useProblemToast();
  const [attachment, setAttachment] = useState<Attachment | undefined>(
    savedRefund && getStoredAttachment(savedRefund),
  );
  // The state as of opening. In the live state, a refund just saved would count twice while the form closes.
  const [state] = useState(store.getState);
  const context: RefundFormContext = {
    today,
    savedRefund,
    findSale: saleId => findLinkedSale(state, saleId, savedRefund?.id),
  };

  const { form, saveButtonProps } = useRecordForm(props, {
    schema: createRefundSchema(context),
    defaultValues: createInitialValues(context, props.params.saleId, lastSaleChoices),
    async prepareSave(input) {
      try {
        const attachmentFields = attachment && (await dispatch(storeAttachment(attachment)));
        return saveRefund({ ...input, ...attachmentFields }, savedRefund);
      } catch {
        reportProblem('writeFailed');
        return null;
      }
    },
  });
  const { control, trigger } = form;
  const { isSubmitted } = form.formState;
  const [saleId, date] = useWatch({ control, name: ['saleId', 'date'] });

  // A failed save cannot focus the date to scroll to it, so its error shows as soon as it arises.
  useEffect(() => {
    trigger('date');
  }, [saleId, date, trigger]);

  return {
    control,
    saveButtonProps,
    linkedSale: context.findSale(saleId),
    attachment,

    changeAttachment(nextAttachment) {
      setAttachment(nextAttachment);
      form.setValue('isAttachmentChanged', true, { shouldDirty: true });
    },

    updateDefaults(previousValues) {
      const values = form.getValues();
      form.setValues(updateDefaultedValues({ ...values, ...previousValues }, values, context), {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
    },
  };
}
