import { getChannelFee, hasFee } from './channel';
import type { Channel, Sale } from './records';
import type { SaleInput } from './sale';

/** Returns the values for selling one more unit of the product of `sale`. A channel's current fee replaces the sale's. */
export function buildRepeatSale(sale: Sale, channels: readonly Channel[]): Partial<SaleInput> {
  const { description, unitCost, packaging, activity, channelId, feeType, feeValue, quantity } =
    sale;
  const grossValue = Math.max(Math.round(sale.grossValue / quantity), 1);
  const channel = channels.find(({ id }) => id === channelId);
  const previousFee = {
    feeType,
    feeValue: feeType === 'percent' ? feeValue : Math.max(Math.round(feeValue / quantity), 0),
  };
  return {
    description,
    quantity: 1,
    grossValue,
    unitCost,
    shipping: Math.max(sale.shipping, 0),
    packaging,
    activity,
    channelId: channel?.id,
    ...(channel && hasFee(channel) ? getChannelFee(channel, grossValue) : previousFee),
  };
}
