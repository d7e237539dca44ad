import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';

interface FormSectionProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function FormSection({ title, description, children }: FormSectionProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="note" color="secondary">
          {description}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
});
