// The single definition of each stored record. `records.ts` infers the types; restore and import run the schemas.
import { z } from 'zod';
import { FULL_BASIS_POINTS, MAX_CENTS } from './money';
import { ACTIVITIES, EXPENSE_CATEGORIES, MAX_QUANTITY, MODES } from './records';

const id = z.string().min(1);
const date = z.iso.date();
const timestamp = z.iso.datetime();
const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
const year = z.string().regex(/^\d{4}$/);
const signedCents = z.int().min(-MAX_CENTS).max(MAX_CENTS);
const cents = signedCents.min(0);
const positiveCents = signedCents.min(1);
const quantity = z.int().min(1).max(MAX_QUANTITY);
const activity = z.enum(ACTIVITIES);
/** An absent value means `individual`. */
const payerType = z.enum(['individual', 'company']).optional();

export const profileSchema = z.object({
  id,
  mode: z.enum(MODES),
  displayName: z.string().min(1),
  cnpj: z.string().optional(),
  cpf: z.string().optional(),
  openingDate: date.optional(),
  activities: z.array(activity).min(1),
  /** The owner's overrides. A year without an entry uses the statutory ceiling. */
  annualCeilingByYear: z.record(year, positiveCents),
  /** The owner's overrides. A year without an entry uses the suggested amount. */
  dasMonthlyAmountByYear: z.record(year, positiveCents),
  monthlyExemption: positiveCents,
  createdAt: timestamp,
});

/** What the imported file said about a sale. A field of the sale that differs from it is the owner's edit. */
export const importedValuesSchema = z.object({
  date,
  description: z.string(),
  quantity,
  unitCost: cents.nullable(),
  grossValue: positiveCents,
  feeValue: signedCents,
  shipping: signedCents,
  hasInvoice: z.boolean(),
  /** Set once an import has added the refund, so that no later import adds it again. */
  isRefunded: z.literal(true).optional(),
});

export const saleSchema = z.object({
  id,
  date,
  description: z.string(),
  quantity,
  /** Null while the cost of an imported sale is unknown. */
  unitCost: cents.nullable(),
  /** The total of the sale before any fee. */
  grossValue: positiveCents,
  feeType: z.enum(['amount', 'percent']),
  /** Cents for `feeType` amount, basis points for percent. An imported amount can be negative. */
  feeValue: signedCents,
  /** Negative when an imported order's shipping income exceeds its charges. */
  shipping: signedCents,
  packaging: cents,
  netProfit: z.int(),
  activity,
  hasInvoice: z.boolean(),
  payerType,
  channelId: id.optional(),
  externalId: z.string().optional(),
  imported: importedValuesSchema.optional(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const expenseSchema = z.object({
  id,
  date,
  category: z.enum(EXPENSE_CATEGORIES),
  amount: positiveCents,
  note: z.string().optional(),
  /** Set on the expense that a refund generates. */
  refundId: id.optional(),
});

export const refundSchema = z.object({
  id,
  date,
  saleId: id.optional(),
  amount: positiveCents,
  type: z.enum(['return', 'cancellation']),
  reason: z.string(),
  /** The cost of the goods that went back into stock. */
  recoveredCost: z.int().min(0),
  /** Fee, shipping and packaging not spent or given back. An imported value can be negative. */
  recoveredFees: z.int(),
  activity,
  hasInvoice: z.boolean(),
  payerType,
  /** A file name relative to the attachment directory. */
  attachmentPath: z
    .string()
    .regex(/^[\w-]+$/)
    .optional(),
  attachmentMime: z
    .enum(['application/pdf', 'application/xml', 'image/jpeg', 'image/png'])
    .optional(),
  attachmentName: z.string().optional(),
});

export const withdrawalSchema = z.object({
  id,
  date,
  amount: positiveCents,
  note: z.string().optional(),
});

/** A paid DAS month. The due date and the status are derived, never stored. */
export const dasPaymentSchema = z.object({
  id: month,
  /** Absent when setup marked a month whose amount is unknown or estimated. */
  amount: positiveCents.optional(),
  /** Absent for a month that setup marked as paid. */
  paidOn: date.optional(),
  /** The `fees` expense recorded with the payment. The owner may have deleted it since. */
  expenseId: id.optional(),
});

const invoiceSplitSchema = z.object({ withInvoice: cents, withoutInvoice: cents });

/** The revenue of a month before the owner began recording sales. */
export const priorRevenueSchema = z.object({
  id: month,
  revenue: z.record(activity, invoiceSplitSchema),
});

/** What undoing the most recent import needs. The owner may have deleted any of these records since. */
export const lastImportSchema = z.object({
  date,
  fileName: z.string(),
  addedSaleIds: z.array(id),
  addedRefundIds: z.array(id),
  /** The sales that the import updated, each with its previous `imported` values. */
  changedSales: z.array(z.object({ id, imported: importedValuesSchema })),
  replacedPriorRevenue: z.array(priorRevenueSchema),
});

export const alertLogEntrySchema = z.object({
  id,
  kind: z.enum(['ceiling80', 'ceiling100', 'exempt80', 'exempt100', 'dasDue', 'taxDue']),
  /** `YYYY` for the ceiling kinds, `YYYY-MM` for the others. */
  period: z.string(),
  shownAt: timestamp,
});

export const channelSchema = z.object({
  id,
  name: z.string().min(1),
  feeBasisPoints: z.int().min(0).max(FULL_BASIS_POINTS),
  fixedFee: cents,
  /** The owner stated that the channel charges nothing. Without it, zero fees mean "not entered". */
  isFeeFree: z.boolean().optional(),
  /** A deleted channel is kept so that its past sales keep their channel name. */
  isDeleted: z.boolean().optional(),
});

export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'pt-BR', 'en']),
  amountsHidden: z.boolean(),
  notificationsEnabled: z.boolean(),
  /** Android does not distinguish "not asked" from "denied". */
  notificationPermissionAsked: z.boolean(),
});

export const backupStatusSchema = z.object({
  lastBackupDate: date.optional(),
  /** The date of the first record change that no backup holds. */
  firstChangeDate: date.optional(),
});
