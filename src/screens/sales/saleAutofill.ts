import { getChannelFee, hasFee, hasKnownFee } from '../../domain/channel';
import type { Channel } from '../../domain/records';
import { computeProductAmounts, type Product } from '../../domain/repeatSale';
import { NO_FEE, type Fee } from '../../domain/sale';
import { toFeeValues, toSaleFormValues, type SaleFormValues } from './saleForm';

export type SaleField = keyof SaleFormValues;

export const FEE_FIELDS = ['feeType', 'feePercent', 'feeAmount'] as const;

export interface AutofillSources {
  product: Product | undefined;
  channels: readonly Channel[];
  /** The fee of each channel's newest sale, by channel id. */
  lastFees: ReadonlyMap<string, Fee>;
}

function findFee(values: SaleFormValues, { product, channels, lastFees }: AutofillSources): Fee {
  const { channelId, grossValue, quantity } = values;
  const channel = channels.find(({ id }) => id === channelId);
  if (channel && hasFee(channel)) {
    const fee = getChannelFee(channel, grossValue ?? 0);
    // The fixed part alone would preview an empty form as a loss.
    return fee.feeType === 'amount' && !grossValue ? { ...fee, feeValue: 0 } : fee;
  }
  if (product && product.channelId === channel?.id) {
    return computeProductAmounts(product, Number(quantity));
  }
  const lastFee = channel && !hasKnownFee(channel) ? lastFees.get(channel.id) : undefined;
  return lastFee?.feeType === 'percent' ? lastFee : NO_FEE;
}

/** Returns `values` with the total and the fee recomputed from `sources`, unless they are in `editedFields`. */
export function fillTotalAndFee(
  values: SaleFormValues,
  sources: AutofillSources,
  editedFields: ReadonlySet<SaleField> = new Set(),
): SaleFormValues {
  const grossValue =
    sources.product && !editedFields.has('grossValue')
      ? computeProductAmounts(sources.product, Number(values.quantity)).grossValue || null
      : values.grossValue;
  const totaledValues = { ...values, grossValue };
  return FEE_FIELDS.some(field => editedFields.has(field))
    ? totaledValues
    : { ...totaledValues, ...toFeeValues(findFee(totaledValues, sources)) };
}

/** Returns the values of `product`, keeping the date and `editedFields`. An edited description was only the search text. */
export function fillProduct(
  values: SaleFormValues,
  product: Product,
  editedFields: ReadonlySet<SaleField>,
): SaleFormValues {
  const preservedFields = [...editedFields].filter(field => field !== 'description');
  if (FEE_FIELDS.some(field => editedFields.has(field))) {
    preservedFields.push(...FEE_FIELDS);
  }
  return {
    ...toSaleFormValues({ date: values.date, activity: values.activity, ...product }),
    ...Object.fromEntries(preservedFields.map(field => [field, values[field]])),
  };
}

/** Lists the fee fields of a saved or imported sale whose fee does not follow from `sources`. */
export function listCustomFeeFields(values: SaleFormValues, sources: AutofillSources): SaleField[] {
  const filledValues = fillTotalAndFee(values, sources);
  return FEE_FIELDS.filter(field => values[field] !== filledValues[field]);
}
