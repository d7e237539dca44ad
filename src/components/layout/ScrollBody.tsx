import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/spacing';
import { Footer } from './Footer';
import { useContentPadding } from './useContentPadding';

interface ScrollBodyProps {
  children: ReactNode;
  footer?: ReactNode;
  /** Centers content that is shorter than the screen. */
  isCentered?: boolean;
}

/** A screen's scrolling content. It keeps the focused field and `footer` above the keyboard. */
export function ScrollBody({ children, footer, isCentered }: ScrollBodyProps): ReactNode {
  const padding = useContentPadding(Boolean(footer));
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        // Lets a hardware keyboard scroll a screen that has only text.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, padding, isCentered && styles.centered]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <Footer onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
  centered: { justifyContent: 'center' },
});
