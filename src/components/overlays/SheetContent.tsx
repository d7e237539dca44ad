import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/spacing';
import { Text } from '../ui/Text';
import { useIsTopSheet } from './sheetStack';

/** True for the content of a sheet, whose text fields need the sheet's own input. */
export const InsideSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  /** For content that shows the title itself. */
  isTitleHidden?: boolean;
  /** Rendered at the app's root: it has the store, theme and language, but no navigation or confirmation context. */
  children: ReactNode;
  /** Called when the user dismisses the sheet. The parent must then unmount it. */
  onClose(): void;
}

/** Takes no input while its sheet is closing or is below another sheet. */
export function SheetContent({
  sheetId,
  title,
  isTitleHidden,
  children,
  onClose,
}: SheetProps & { sheetId: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const isTopSheet = useIsTopSheet(sheetId);
  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.lg },
        !isTopSheet && styles.inert,
      ]}
    >
      {!isTitleHidden && (
        <Text role="heading" variant="amount">
          {title}
        </Text>
      )}
      <InsideSheetContext value>{children}</InsideSheetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  inert: { pointerEvents: 'none' },
});
