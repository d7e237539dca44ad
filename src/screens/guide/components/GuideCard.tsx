import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { RichText } from '../../../components/ui/RichText';
import { Text } from '../../../components/ui/Text';
import type { Tone } from '../../../theme/colors';
import { SPACING } from '../../../theme/spacing';

interface GuideCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  children?: ReactNode;
}

export function GuideCard({ icon, tone, title, body, children }: GuideCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <IconCircle icon={icon} tone={tone} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <RichText color="secondary">{body}</RichText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
