import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { Text } from './Text';

/** The question and explanation that open a step of a flow. */
export function Headline({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="label" weight="regular" color="secondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
