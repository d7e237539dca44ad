import { useTranslation } from 'react-i18next';
import { useSaveFeedback } from '../../../components/hooks/useSaveFeedback';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import type { RecordKind } from '../../../domain/storedData';
import { useAppDispatch } from '../../../state/hooks';
import type { AppThunk } from '../../../state/store';

type Deletion = AppThunk<Promise<boolean>>;

/**
 * Returns a function that asks with `message`, dispatches the result of `prepareDeletion` if the user agrees, and
 * resolves whether it did. `prepareDeletion` resolves null to keep the record.
 */
export function useConfirmedDeletion(
  kind: RecordKind | 'channels',
): (
  message: string,
  prepareDeletion: () => Deletion | Promise<Deletion | null>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useConfirmation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();

  return async (message, prepareDeletion) => {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      isDestructive: true,
      title: t(`records.${kind}.deleteQuestion`),
      message,
      confirmLabel: t(`records.${kind}.delete`),
      cancelLabel: t('common.keep'),
    });
    const deletion = isConfirmed ? await prepareDeletion() : null;
    if (deletion) {
      reportSave(await dispatch(deletion), t(`records.${kind}.deleted`));
    }
    return deletion !== null;
  };
}
