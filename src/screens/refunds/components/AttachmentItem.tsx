import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FILE_EXTENSIONS, type Attachment } from '../../../services/attachments/attachment';
import { useAttachmentViewer } from '../hooks/useAttachmentViewer';
import { RemovableItem } from './RemovableItem';

interface AttachmentItemProps {
  attachment: Attachment;
  onRemove(): void;
}

export function AttachmentItem({ attachment, onRemove }: AttachmentItemProps): ReactNode {
  const { t } = useTranslation();
  const [openAttachment, isOpening] = useAttachmentViewer(attachment);
  const { name, mimeType } = attachment;
  return (
    <RemovableItem
      icon={mimeType.startsWith('image/') ? 'file-image-outline' : 'file-document-outline'}
      tone="blue"
      title={name}
      subtitle={t('refunds.attachment.openHint', { type: FILE_EXTENSIONS[mimeType].toUpperCase() })}
      pressLabel={t('refunds.attachment.open', { name })}
      removeLabel={t('refunds.attachment.remove')}
      isBusy={isOpening}
      onPress={openAttachment}
      onRemove={onRemove}
    />
  );
}
