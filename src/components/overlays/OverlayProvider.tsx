import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationProvider } from './ConfirmationProvider';
import { CoveredByLockContext } from './CoveredByLockContext';
import { SheetStackContext } from './sheetStack';
import { ToastHost } from './ToastHost';

/** Hosts the sheets, confirmations and toasts of `children`. The lock has its own, so it covers those of the app. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const sheetStack = useState<string[]>([]);
  const [sheetIds] = sheetStack;
  const isCovered = useContext(CoveredByLockContext);
  return (
    <SheetStackContext value={sheetStack}>
      <BottomSheetModalProvider>
        <ConfirmationProvider>
          <View collapsable={false} aria-hidden={sheetIds.length > 0} style={styles.content}>
            {children}
          </View>
        </ConfirmationProvider>
      </BottomSheetModalProvider>
      {/* The library controls only the host that mounted last, so a covered host would never hide its toast. */}
      {!isCovered && <ToastHost />}
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
