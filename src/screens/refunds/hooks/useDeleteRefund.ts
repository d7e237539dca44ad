import { useTranslation } from 'react-i18next';
import type { Refund } from '../../../domain/records';
import { formatMoney } from '../../../i18n/formatters';
import { getStoredAttachment } from '../../../services/attachments/attachment';
import { deleteRefund } from '../../../state/thunks/refunds';
import { useConfirmedDeletion } from '../../records/hooks/useConfirmedDeletion';

export function useDeleteRefund(): (refund: Refund) => Promise<boolean> {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion('refunds');

  return refund => {
    const amount = formatMoney(refund.amount);
    const attachment = getStoredAttachment(refund);
    const message = attachment
      ? t('refunds.deleteMessageWithFile', { amount, name: attachment.name })
      : t('refunds.deleteMessage', { amount });
    return confirmDeletion(message, () => deleteRefund(refund));
  };
}
