import { z } from 'zod';
import { optionalMoneySchema, percentSchema } from '../../components/forms/fieldSchemas';

export const pricingSchema = z
  .object({
    unitCost: optionalMoneySchema,
    packaging: optionalMoneySchema,
    shipping: optionalMoneySchema,
    marginPercent: percentSchema,
  })
  .transform(({ marginPercent, ...costs }) => ({ costs, marginBasisPoints: marginPercent }));

export type PricingFormValues = z.input<typeof pricingSchema>;

export const DEFAULT_PRICING_VALUES: PricingFormValues = {
  unitCost: null,
  packaging: null,
  shipping: null,
  marginPercent: '30',
};
