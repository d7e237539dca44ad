import { applyBasisPoints, type Cents } from './money';
import type { Channel } from './records';
import type { Fee } from './sale';
import { normalizeText } from './text';

export type ChannelInput = Omit<Channel, 'id' | 'isDeleted'>;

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
  { id: CHANNEL_IDS.pix, name: 'Pix', isFeeFree: true },
  { id: CHANNEL_IDS.cardTerminal, name: 'Maquininha' },
].map(channel => ({ ...channel, feeBasisPoints: 0, fixedFee: 0 }));

export function hasFee(channel: Channel): boolean {
  return channel.feeBasisPoints > 0 || channel.fixedFee > 0;
}

/** False until the owner enters a fee or states that `channel` charges none. */
export function hasKnownFee(channel: Channel): boolean {
  return hasFee(channel) || channel.isFeeFree === true;
}

/** Ignores case, accents and repeated spaces. */
export function findChannelByName(channels: readonly Channel[], name: string): Channel | undefined {
  return channels.find(channel => normalizeText(channel.name) === normalizeText(name));
}

export function computeChannelFee(
  { feeBasisPoints, fixedFee }: Pick<Channel, 'feeBasisPoints' | 'fixedFee'>,
  grossValue: Cents,
): Cents {
  return applyBasisPoints(grossValue, feeBasisPoints) + fixedFee;
}

/** Returns the fee fields of a sale of `grossValue` on `channel`. A fee with a fixed part is an amount. */
export function getChannelFee(channel: Channel, grossValue: Cents): Fee {
  return channel.fixedFee > 0
    ? { feeType: 'amount', feeValue: computeChannelFee(channel, grossValue) }
    : { feeType: 'percent', feeValue: channel.feeBasisPoints };
}
