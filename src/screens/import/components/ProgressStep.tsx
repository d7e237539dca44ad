import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { ProgressMessage } from '../../../components/ui/ProgressMessage';

interface ProgressStepProps {
  fileName: string;
  /** The fraction that is read. Undefined while saving, which is one step and cannot be cancelled. */
  progress?: number;
  onCancel?(): void;
}

export function ProgressStep({ fileName, progress, onCancel }: ProgressStepProps): ReactNode {
  const { t } = useTranslation();
  const title = t(progress === undefined ? 'salesImport.saving' : 'salesImport.reading');
  return (
    <StackScreen title={t('salesImport.title')} onBack={onCancel}>
      <ScrollBody
        isCentered
        footer={
          onCancel && <Button label={t('common.cancel')} variant="neutral" onPress={onCancel} />
        }
      >
        <ProgressMessage
          icon="file-table-outline"
          title={title}
          message={fileName}
          percent={progress && Math.floor(progress * 100)}
        />
      </ScrollBody>
    </StackScreen>
  );
}
