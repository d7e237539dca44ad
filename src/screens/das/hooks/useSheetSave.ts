import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useSaveFeedback } from '../../../components/hooks/useSaveFeedback';
import { useAppDispatch } from '../../../state/hooks';
import type { AppThunk } from '../../../state/store';

type SaveThunk = AppThunk<Promise<boolean>>;

/** Returns a function that dispatches a save, reports its result and calls `onClose`, and whether it is running. */
export function useSheetSave(
  successTitle: string,
  onClose: () => void,
): [(saveThunk: SaveThunk) => Promise<void>, boolean] {
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  return useAsyncAction(async (saveThunk: SaveThunk) => {
    reportSave(await dispatch(saveThunk), successTitle);
    onClose();
  });
}
