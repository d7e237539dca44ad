import {
  computeRefundLimits,
  getDefaultRecoveries,
  getDefaultRefundDate,
  type Recoveries,
} from '../../domain/refund';
import {
  RECOVERY_FIELDS,
  type ClassificationValues,
  type RefundFormContext,
  type RefundFormValues,
} from './refundForm';

type RecoveryValues = Pick<RefundFormValues, keyof Recoveries>;
type DefaultedValues = RecoveryValues & Pick<RefundFormValues, 'amount' | 'date'>;

/** Zero amounts become empty fields. */
function toRecoveryValues({ recoveredCost, recoveredFees }: Recoveries): RecoveryValues {
  return { recoveredCost: recoveredCost || null, recoveredFees: recoveredFees || null };
}

function computeDefaults(
  { saleId, type, amount }: RefundFormValues,
  { today, findSale }: RefundFormContext,
): DefaultedValues {
  const linkedSale = findSale(saleId);
  return {
    amount: linkedSale ? computeRefundLimits(linkedSale).amount : null,
    date: getDefaultRefundDate(type, linkedSale?.sale, today),
    ...toRecoveryValues(getDefaultRecoveries({ type, amount: amount ?? 0 }, linkedSale?.sale)),
  };
}

/**
 * Returns the dependent fields after the user changed the sale, type or amount of `previousValues` to those of
 * `values`. A field follows its default until the user edits it. Recoveries never carry over to another sale, and
 * a saved refund keeps its date.
 */
export function updateDefaultedValues(
  previousValues: RefundFormValues,
  values: RefundFormValues,
  context: RefundFormContext,
): DefaultedValues {
  const previousDefaults = computeDefaults(previousValues, context);
  const isDefault = (field: keyof DefaultedValues): boolean =>
    values[field] === previousDefaults[field];
  const isSaleChanged = values.saleId !== previousValues.saleId;

  const isAmountReplaced = isSaleChanged && (values.amount === null || isDefault('amount'));
  const amount = isAmountReplaced
    ? (computeDefaults(values, context).amount ?? values.amount)
    : values.amount;
  const defaults = computeDefaults({ ...values, amount }, context);
  const { date } = !context.savedRefund && isDefault('date') ? defaults : values;
  const { recoveredCost, recoveredFees } =
    isSaleChanged || RECOVERY_FIELDS.every(isDefault) ? defaults : values;
  return { amount, date, recoveredCost, recoveredFees };
}

/** Returns the values of the saved refund, or those of a new return of the sale with `saleId`. */
export function createInitialValues(
  context: RefundFormContext,
  saleId: string | undefined,
  { activity, hasInvoice, isFromCompany }: ClassificationValues,
): RefundFormValues {
  const { savedRefund, today } = context;
  if (savedRefund) {
    return {
      saleId: savedRefund.saleId ?? null,
      type: savedRefund.type,
      date: savedRefund.date,
      amount: savedRefund.amount,
      reason: savedRefund.reason,
      ...toRecoveryValues(savedRefund),
      activity: savedRefund.activity,
      hasInvoice: savedRefund.hasInvoice,
      isFromCompany: savedRefund.payerType === 'company',
      isAttachmentChanged: false,
    };
  }
  const emptyValues: RefundFormValues = {
    saleId: saleId ?? null,
    type: 'return',
    date: today,
    amount: null,
    reason: '',
    recoveredCost: null,
    recoveredFees: null,
    activity,
    hasInvoice,
    isFromCompany,
    isAttachmentChanged: false,
  };
  return { ...emptyValues, ...computeDefaults(emptyValues, context) };
}
