import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../overlays/ConfirmationProvider';

interface DiscardGuard {
  /** Resolves true when there are no edits or the user agrees to discard them. */
  confirmDiscard(): Promise<boolean>;
  /** Goes back without asking, after a save. */
  closeScreen(): void;
}

/** Asks before the screen is left while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useConfirmation();
  const isClosingRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return (
      !isDirty ||
      confirmAction({
        icon: 'pencil-off-outline',
        isDestructive: true,
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      })
    );
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function closeScreen(): void {
    isClosingRef.current = true;
    navigation.goBack();
  }

  return { confirmDiscard, closeScreen };
}
