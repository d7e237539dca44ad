import type { ReactNode } from 'react';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/ui/Button';
import { computeRefundLimits } from '../../../domain/refund';
import { DeleteRecordButton } from '../../records/components/DeleteRecordButton';
import { useEditedRecord } from '../../records/hooks/useEditedRecord';
import type { RecordFormProps } from '../../records/hooks/useRecordForm';
import { useAttachmentPicker } from '../hooks/useAttachmentPicker';
import { useDeleteRefund } from '../hooks/useDeleteRefund';
import { useRefundForm } from '../hooks/useRefundForm';
import { AttachmentCard } from './AttachmentCard';
import { ClassificationCard } from './ClassificationCard';
import { LinkedSaleField } from './LinkedSaleField';
import { RecoveriesCard } from './RecoveriesCard';
import { RefundMainFields } from './RefundMainFields';
import { RefundPreview } from './RefundPreview';

export function RefundForm(props: RecordFormProps): ReactNode {
  const savedRefund = useEditedRecord('refunds', props.params.recordId);
  const confirmDeletion = useDeleteRefund();
  const { control, saveButtonProps, linkedSale, attachment, changeAttachment, updateDefaults } =
    useRefundForm(props, savedRefund);
  const picker = useAttachmentPicker(changeAttachment);
  const sale = linkedSale?.sale;
  const limits = linkedSale && computeRefundLimits(linkedSale, savedRefund);

  const footer = (
    <>
      <RefundPreview control={control} linkedSale={linkedSale} />
      <Button {...saveButtonProps} isDisabled={picker.isPicking} />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <LinkedSaleField
        control={control}
        name="saleId"
        sale={sale}
        refundId={savedRefund?.id}
        onValueChange={(_saleId, previousSaleId) => updateDefaults({ saleId: previousSaleId })}
      />
      <RefundMainFields
        control={control}
        sale={sale}
        maximumAmount={limits?.amount}
        onChange={updateDefaults}
      />
      {sale && limits ? (
        <RecoveriesCard control={control} sale={sale} limits={limits} />
      ) : (
        <ClassificationCard control={control} />
      )}
      <AttachmentCard
        attachment={attachment}
        picker={picker}
        onRemove={() => changeAttachment(undefined)}
      />
      {savedRefund && (
        <DeleteRecordButton {...props} onDelete={() => confirmDeletion(savedRefund)} />
      )}
    </ScrollBody>
  );
}
