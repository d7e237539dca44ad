import { useTranslation } from 'react-i18next';
import { useSaveFeedback } from '../../../components/hooks/useSaveFeedback';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import type { RecordKind } from '../../../domain/storedData';
import { useAppDispatch } from '../../../state/hooks';
import type { AppThunk } from '../../../state/store';

/** Returns a function that asks with `message`, dispatches `deletion` if the user agrees, and resolves whether it did. */
export function useConfirmedDeletion(
  kind: RecordKind,
): (message: string, deletion: AppThunk<Promise<boolean>>) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useConfirmation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();

  return async (message, deletion) => {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      isDestructive: true,
      title: t(`records.${kind}.deleteQuestion`),
      message,
      confirmLabel: t(`records.${kind}.delete`),
      cancelLabel: t('common.keep'),
    });
    if (isConfirmed) {
      reportSave(await dispatch(deletion), t(`records.${kind}.deleted`));
    }
    return isConfirmed;
  };
}
