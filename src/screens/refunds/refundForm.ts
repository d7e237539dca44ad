import { z } from 'zod';
import {
  createPastDateSchema,
  optionalMoneySchema,
  positiveMoneySchema,
} from '../../components/forms/fieldSchemas';
import type { IsoDate } from '../../domain/dates';
import type { Cents } from '../../domain/money';
import { ACTIVITIES, type Activity, type Refund } from '../../domain/records';
import {
  computeRefundLimits,
  getTaxClassification,
  NO_RECOVERIES,
  REFUND_TYPES,
  type LinkedSale,
  type RefundAmounts,
  type RefundType,
} from '../../domain/refund';
import type { TranslationKey } from '../../i18n/i18n';
import type { AttachmentFields } from '../../services/attachments/attachment';

export const RECOVERY_FIELDS = ['recoveredCost', 'recoveredFees'] as const;

/** Asked only while no sale is linked. */
export interface ClassificationValues {
  activity: Activity;
  hasInvoice: boolean;
  isFromCompany: boolean;
}

export interface RefundFormValues extends ClassificationValues {
  saleId: string | null;
  type: RefundType;
  date: IsoDate;
  amount: Cents | null;
  reason: string;
  recoveredCost: Cents | null;
  recoveredFees: Cents | null;
  /** Makes the form dirty. The attachment is held outside it, because the form clones and compares its values. */
  isAttachmentChanged: boolean;
}

export type RefundFormInput = Omit<Refund, 'id' | keyof AttachmentFields>;

export interface RefundFormContext {
  today: IsoDate;
  /** The refund being edited. */
  savedRefund: Refund | undefined;
  findSale(saleId: string | null): LinkedSale | undefined;
}

/** Reads the amounts of a form that may still be invalid. */
export function toRefundAmounts(values: RefundFormValues): RefundAmounts {
  return {
    amount: values.amount ?? 0,
    recoveredCost: values.recoveredCost ?? 0,
    recoveredFees: values.recoveredFees ?? 0,
  };
}

export function createRefundSchema({
  today,
  savedRefund,
  findSale,
}: RefundFormContext): z.ZodType<RefundFormInput, RefundFormValues> {
  return z
    .object({
      saleId: z.string().nullable(),
      type: z.enum(REFUND_TYPES),
      date: createPastDateSchema(today),
      amount: positiveMoneySchema,
      reason: z.string().trim(),
      recoveredCost: optionalMoneySchema,
      recoveredFees: optionalMoneySchema,
      activity: z.enum(ACTIVITIES),
      hasInvoice: z.boolean(),
      isFromCompany: z.boolean(),
      isAttachmentChanged: z.boolean(),
    })
    .superRefine((values, refinement) => {
      function addError(field: keyof RefundFormValues, message: TranslationKey): void {
        refinement.addIssue({ code: 'custom', path: [field], message });
      }

      const linkedSale = findSale(values.saleId);
      if (!linkedSale) {
        return;
      }
      const limits = computeRefundLimits(linkedSale, savedRefund);
      if (values.date < linkedSale.sale.date) {
        addError('date', 'refunds.form.errors.beforeSale');
      }
      if (values.amount > limits.amount) {
        addError('amount', 'refunds.form.errors.aboveSale');
      }
      for (const field of RECOVERY_FIELDS) {
        if (values[field] > limits[field]) {
          addError(field, 'refunds.form.errors.aboveRecoverable');
        }
      }
    })
    .transform(({ saleId, isFromCompany, isAttachmentChanged, ...fields }): RefundFormInput => {
      const sale = findSale(saleId)?.sale;
      return sale
        ? { ...fields, ...getTaxClassification(sale), saleId: sale.id }
        : { ...fields, ...NO_RECOVERIES, payerType: isFromCompany ? 'company' : undefined };
    });
}
