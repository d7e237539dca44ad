import { z } from 'zod';
import {
  createPastDateSchema,
  optionalMoneySchema,
  percentSchema,
  positiveMoneySchema,
  withMessage,
} from '../../components/forms/fieldSchemas';
import type { IsoDate } from '../../domain/dates';
import { formatBasisPoints, type Cents } from '../../domain/money';
import { ACTIVITIES, MAX_QUANTITY, type Activity, type Sale } from '../../domain/records';
import type { Fee, SaleAmounts, SaleInput } from '../../domain/sale';

export interface SaleFormValues {
  date: IsoDate;
  description: string;
  grossValue: Cents | null;
  quantity: string;
  unitCost: Cents | null;
  /** While true, an empty `unitCost` is stored as unknown instead of zero. */
  isCostUnknown: boolean;
  feeType: Sale['feeType'];
  feePercent: string;
  feeAmount: Cents | null;
  shipping: Cents | null;
  packaging: Cents | null;
  activity: Activity;
  hasInvoice: boolean;
  isFromCompany: boolean;
  channelId: string | null;
}

export function toFeeValues({
  feeType,
  feeValue,
}: Fee): Pick<SaleFormValues, 'feeType' | 'feePercent' | 'feeAmount'> {
  return {
    feeType,
    feePercent: feeType === 'percent' && feeValue !== 0 ? formatBasisPoints(feeValue) : '',
    feeAmount: feeType === 'amount' && feeValue !== 0 ? feeValue : null,
  };
}

/** Zero amounts become empty fields. */
export function toSaleFormValues(
  sale: Partial<SaleInput> & Pick<Sale, 'date' | 'activity'>,
): SaleFormValues {
  return {
    date: sale.date,
    description: sale.description ?? '',
    grossValue: sale.grossValue || null,
    quantity: String(sale.quantity ?? 1),
    unitCost: sale.unitCost || null,
    isCostUnknown: sale.unitCost === null,
    ...toFeeValues({ feeType: sale.feeType ?? 'percent', feeValue: sale.feeValue ?? 0 }),
    shipping: sale.shipping || null,
    packaging: sale.packaging || null,
    activity: sale.activity,
    hasInvoice: sale.hasInvoice ?? false,
    isFromCompany: sale.payerType === 'company',
    channelId: sale.channelId ?? null,
  };
}

/** Reads the amounts of a form that may still be invalid, for the live preview. */
export function toPreviewAmounts(values: SaleFormValues): SaleAmounts {
  return {
    grossValue: values.grossValue ?? 0,
    quantity: Number(values.quantity),
    unitCost: values.isCostUnknown ? values.unitCost : (values.unitCost ?? 0),
    feeType: values.feeType,
    feeValue:
      (values.feeType === 'amount'
        ? values.feeAmount
        : percentSchema.safeParse(values.feePercent).data) ?? 0,
    shipping: values.shipping ?? 0,
    packaging: values.packaging ?? 0,
  };
}

export function createSaleSchema(
  today: IsoDate,
  refundedAmount: Cents,
): z.ZodType<SaleInput, SaleFormValues> {
  return z
    .object({
      date: createPastDateSchema(today),
      description: z.string().trim(),
      grossValue: positiveMoneySchema.refine(
        cents => cents >= refundedAmount,
        withMessage('sales.form.errors.belowRefunds'),
      ),
      quantity: z
        .string()
        .transform(Number)
        .refine(
          quantity => quantity >= 1 && quantity <= MAX_QUANTITY,
          withMessage('sales.form.errors.quantity'),
        ),
      unitCost: z.number().nullable(),
      isCostUnknown: z.boolean(),
      feeType: z.enum(['amount', 'percent']),
      feePercent: percentSchema,
      feeAmount: optionalMoneySchema,
      shipping: optionalMoneySchema,
      packaging: optionalMoneySchema,
      activity: z.enum(ACTIVITIES),
      hasInvoice: z.boolean(),
      isFromCompany: z.boolean(),
      channelId: z.string().nullable(),
    })
    .transform(
      ({
        unitCost,
        isCostUnknown,
        feePercent,
        feeAmount,
        isFromCompany,
        channelId,
        ...fields
      }): SaleInput => ({
        ...fields,
        unitCost: isCostUnknown ? unitCost : (unitCost ?? 0),
        feeValue: fields.feeType === 'amount' ? feeAmount : feePercent,
        payerType: isFromCompany ? 'company' : undefined,
        channelId: channelId ?? undefined,
      }),
    );
}
