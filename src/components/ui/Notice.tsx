import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { RichText } from './RichText';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  /** Rendered by `RichText`. */
  message: string;
  onPress?(): void;
}

export function Notice({
  tone,
  icon = 'information-outline',
  title,
  message,
  onPress,
}: NoticeProps): ReactNode {
  return (
    <Card tone={tone} onPress={onPress} style={styles.notice}>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <RichText variant="note" color={tone}>
          {message}
        </RichText>
      </View>
      {onPress && <Icon name="chevron-right" color={tone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md + 1 },
  text: { flex: 1, gap: 2 },
});
