import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { SPACING } from '../../theme/spacing';
import { clearEntries, type ToastEntry } from './toast';
import { ToastCard } from './ToastCard';

function ToastStack({ isVisible, props }: ToastConfigParams<{ entries: ToastEntry[] }>): ReactNode {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.stack}>
      {props.entries.map(entry => (
        <ToastCard key={entry.slot} entry={entry} />
      ))}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { stack: params => <ToastStack {...params} /> };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => clearEntries, []);
  return <Toast type="stack" config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  stack: { width: '92%', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
});
