import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import type { RecordFormProps } from '../hooks/useRecordForm';

interface DeleteRecordButtonProps extends Pick<RecordFormProps, 'params' | 'onClose'> {
  /** Resolves whether the record was deleted. */
  onDelete(): Promise<boolean>;
}

export function DeleteRecordButton({
  params,
  onDelete,
  onClose,
}: DeleteRecordButtonProps): ReactNode {
  const { t } = useTranslation();

  async function handlePress(): Promise<void> {
    if (await onDelete()) {
      onClose();
    }
  }

  return (
    <Button
      variant="dangerText"
      icon="trash-can-outline"
      label={t(`records.${params.kind}.delete`)}
      onPress={handlePress}
    />
  );
}
