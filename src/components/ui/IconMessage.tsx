import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface IconMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  size?: 'large' | 'hero';
}

/** A centered icon, title and explanation: the top of a sheet or of a screen with one decision. */
export function IconMessage({
  icon,
  tone,
  title,
  message,
  size = 'large',
}: IconMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={size} />
      <Text
        role="heading"
        variant={size === 'hero' ? 'title' : 'amount'}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  title: { marginTop: SPACING.xs },
});
