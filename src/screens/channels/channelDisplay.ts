import type { TFunction } from 'i18next';
import type { IconName } from '../../components/ui/Icon';
import { CHANNEL_IDS, hasFee, hasKnownFee } from '../../domain/channel';
import { formatBasisPoints } from '../../domain/money';
import type { Channel } from '../../domain/records';
import { formatMoney } from '../../i18n/formatters';
import type { Tone } from '../../theme/colors';

const CHANNEL_ICONS = new Map<string, IconName>([
  [CHANNEL_IDS.mercadoLivre, 'storefront-outline'],
  [CHANNEL_IDS.shopee, 'shopping-outline'],
  [CHANNEL_IDS.pix, 'qrcode'],
  [CHANNEL_IDS.cardTerminal, 'credit-card-outline'],
]);

export function getChannelIcon(channelId: string): IconName {
  return CHANNEL_ICONS.get(channelId) ?? 'tag-outline';
}

function describeFee(channel: Channel, t: TFunction): string {
  if (!hasFee(channel)) {
    return t(channel.isFeeFree ? 'channels.fee.none' : 'channels.fee.missing');
  }
  const parts = [
    channel.feeBasisPoints > 0 && `${formatBasisPoints(channel.feeBasisPoints)}%`,
    channel.fixedFee > 0 && formatMoney(channel.fixedFee),
  ];
  return t('channels.fee.value', { fee: parts.filter(Boolean).join(' + ') });
}

/** Returns the `ListRow` props that show `channel` and its fee. */
export function buildChannelRowProps(
  channel: Channel,
  t: TFunction,
): { icon: IconName; tone: Tone; title: string; subtitle: string } {
  return {
    icon: getChannelIcon(channel.id),
    tone: hasKnownFee(channel) ? 'blue' : 'amber',
    title: channel.name,
    subtitle: describeFee(channel, t),
  };
}
