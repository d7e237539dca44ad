import type { SaleInput } from '../../../domain/sale';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveChannels } from '../../../state/selectors/channels';
import { selectProfile } from '../../../state/selectors/profile';
import { selectRecentSales } from '../../../state/selectors/sales';
import { selectToday } from '../../../state/selectors/session';
import { toSaleFormValues, type SaleFormValues } from '../saleForm';

/** Returns the values of a new sale: the last sale's choices, overridden by `draft`. */
export function useSaleDefaults(draft?: Partial<SaleInput>): SaleFormValues {
  const today = useAppSelector(selectToday);
  const { activities, mode } = useAppSelector(selectProfile);
  const [lastSale] = useAppSelector(selectRecentSales);
  const channel = useAppSelector(selectActiveChannels).find(({ id }) => id === lastSale?.channelId);

  return toSaleFormValues({
    date: today,
    activity: lastSale?.activity ?? activities[0] ?? 'resale',
    hasInvoice: lastSale?.hasInvoice,
    payerType: mode === 'CPF' ? lastSale?.payerType : undefined,
    channelId: channel?.id,
    ...draft,
  });
}
