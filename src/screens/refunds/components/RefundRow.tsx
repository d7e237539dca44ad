import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../../components/icons';
import { DeletableRow } from '../../../components/lists/DeletableRow';
import type { IconName } from '../../../components/ui/Icon';
import type { Refund } from '../../../domain/records';
import type { RefundType } from '../../../domain/refund';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { getStoredAttachment } from '../../../services/attachments/attachment';
import { useAppSelector } from '../../../state/hooks';
import { findRecord } from '../../../state/selectors/records';
import { selectToday } from '../../../state/selectors/session';
import type { Tone } from '../../../theme/colors';
import { useDeleteRefund } from '../hooks/useDeleteRefund';
import { useOpenRefundForm } from '../hooks/useOpenRefundForm';
import { AttachmentLink } from './AttachmentLink';

const TYPE_APPEARANCE: Record<RefundType, { icon: IconName; tone: Tone }> = {
  return: { icon: CATEGORY_ICONS.refunds, tone: 'red' },
  cancellation: { icon: 'close', tone: 'amber' },
};

interface RefundRowProps {
  refund: Refund;
  /** With `sale`, the title is the linked sale's description when there is one. */
  titleSource: 'sale' | 'type';
}

export const RefundRow = memo(function RefundRow({
  refund,
  titleSource,
}: RefundRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDay } = useDateFormat();
  const openForm = useOpenRefundForm();
  const confirmDeletion = useDeleteRefund();
  const today = useAppSelector(selectToday);
  const description = useAppSelector(state =>
    titleSource === 'sale' ? findRecord(state.sales, refund.saleId)?.description : undefined,
  );
  const attachment = useMemo(() => getStoredAttachment(refund), [refund]);
  const typeName = t(`refunds.types.${refund.type}`);
  const { icon, tone } = TYPE_APPEARANCE[refund.type];

  return (
    <DeletableRow
      recordId={refund.id}
      icon={icon}
      tone={tone}
      title={description || typeName}
      subtitle={[formatShortDay(refund.date, today), refund.reason].filter(Boolean).join(' · ')}
      value={formatMoney(refund.amount)}
      valueCaption={description ? typeName : undefined}
      valueCaptionColor={tone}
      onPress={() => openForm({ recordId: refund.id })}
      onDelete={() => confirmDeletion(refund)}
    >
      {attachment && <AttachmentLink attachment={attachment} />}
    </DeletableRow>
  );
});
