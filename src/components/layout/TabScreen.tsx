import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { Text } from '../ui/Text';
import { PlainScreen } from './PlainScreen';

interface TabScreenProps {
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

/** A tab's screen, with a large title and its actions. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <PlainScreen isFocused={isFocused}>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
