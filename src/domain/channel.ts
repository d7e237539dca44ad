import { applyBasisPoints, type Cents } from './money';
import type { Channel, Sale } from './records';

export const CHANNEL_IDS = {
  mercadoLivre: 'mercado-livre',
  shopee: 'shopee',
  pix: 'pix',
  cardTerminal: 'card-terminal',
} as const;

/** Names only: rates vary by seller and over time, so the owner enters them. */
export const DEFAULT_CHANNELS: Channel[] = [
  { id: CHANNEL_IDS.mercadoLivre, name: 'Mercado Livre' },
  { id: CHANNEL_IDS.shopee, name: 'Shopee' },
  { id: CHANNEL_IDS.pix, name: 'Pix' },
  { id: CHANNEL_IDS.cardTerminal, name: 'Maquininha' },
].map(channel => ({ ...channel, feeBasisPoints: 0, fixedFee: 0 }));

export function hasFee(channel: Channel): boolean {
  return channel.feeBasisPoints > 0 || channel.fixedFee > 0;
}

/** Returns the fee fields of a sale of `grossValue` on `channel`. A fee with a fixed part is an amount. */
export function getChannelFee(
  { feeBasisPoints, fixedFee }: Channel,
  grossValue: Cents,
): Pick<Sale, 'feeType' | 'feeValue'> {
  return fixedFee > 0
    ? { feeType: 'amount', feeValue: applyBasisPoints(grossValue, feeBasisPoints) + fixedFee }
    : { feeType: 'percent', feeValue: feeBasisPoints };
}
