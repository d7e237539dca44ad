import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../components/ui/Logo';
import { GRADIENTS } from '../theme/colors';

/** Covers its parent while the data loads and while the app is in the background. */
export function BrandCover(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...GRADIENTS.header, alignItems: 'center', justifyContent: 'center' },
});
