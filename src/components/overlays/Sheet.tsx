import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/spacing';
import { useBackHandler } from '../hooks/useBackHandler';
import { SheetContent, type SheetProps } from './SheetContent';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { useSheetId } from './sheetStack';

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetId = useSheetId();
  const modalRef = useRef<BottomSheetModal>(null);

  useBackHandler(props.onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // The modal also reports the end of the closing animation that follows an unmount.
    if (modalRef.current) {
      props.onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.lg}
      // By default the sheet is one "adjustable" element, which hides its content from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent {...props} sheetId={sheetId} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
