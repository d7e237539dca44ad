import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../theme/theme';

/** A screen without a gradient header. While `isFocused`, it sets the status bar for the theme's background. */
export function PlainScreen({
  isFocused = true,
  children,
}: {
  isFocused?: boolean;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
