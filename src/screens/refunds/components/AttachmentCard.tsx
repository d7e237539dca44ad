import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import type { Attachment } from '../../../services/attachments/attachment';
import type { AttachmentPicker } from '../hooks/useAttachmentPicker';
import { AttachmentItem } from './AttachmentItem';
import { FormSection } from './FormSection';

interface AttachmentCardProps {
  attachment: Attachment | undefined;
  picker: AttachmentPicker;
  onRemove(): void;
}

export function AttachmentCard({ attachment, picker, onRemove }: AttachmentCardProps): ReactNode {
  const { t } = useTranslation();
  const { problem, isPicking, openPicker } = picker;

  return (
    <FormSection title={t('refunds.attachment.title')} description={t('refunds.attachment.hint')}>
      {attachment && <AttachmentItem attachment={attachment} onRemove={onRemove} />}
      {problem && (
        <View accessible role="alert" aria-live="polite">
          <Notice
            tone="red"
            icon="file-alert-outline"
            title={t(`refunds.problems.${problem}.title`)}
            message={t(`refunds.problems.${problem}.message`)}
          />
        </View>
      )}
      <Button
        variant={attachment ? 'neutral' : 'tonal'}
        size="small"
        icon={attachment ? 'swap-horizontal' : 'paperclip'}
        label={t(attachment ? 'refunds.attachment.replace' : 'refunds.attachment.add')}
        isLoading={isPicking}
        onPress={openPicker}
      />
    </FormSection>
  );
}
