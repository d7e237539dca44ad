import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useSaveFeedback } from '../../../components/hooks/useSaveFeedback';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import { Button } from '../../../components/ui/Button';
import { useAppDispatch } from '../../../state/hooks';
import { undoLastImport } from '../../../state/thunks/salesImport';

export function UndoImportButton({ onUndone }: { onUndone?(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirmAction } = useConfirmation();
  const reportSave = useSaveFeedback();

  const [confirmUndo] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      icon: 'undo-variant',
      isDestructive: true,
      title: t('salesImport.undo.title'),
      message: t('salesImport.undo.message'),
      confirmLabel: t('salesImport.undo.confirm'),
      cancelLabel: t('common.keep'),
    });
    if (isConfirmed) {
      reportSave(await dispatch(undoLastImport()), t('salesImport.undo.done'));
      onUndone?.();
    }
  });

  return (
    <Button
      label={t('salesImport.undo.action')}
      icon="undo-variant"
      variant="dangerText"
      size="small"
      onPress={confirmUndo}
    />
  );
}
