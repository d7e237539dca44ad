import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow';
import type { IconName } from '../../../components/ui/Icon';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { SPACING } from '../../../theme/spacing';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value extends string>({
  icon,
  title,
  ...choiceProps
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <>
      <ListRow icon={icon} tone="amber" title={title} />
      <View style={styles.choices}>
        <SegmentedControl label={title} {...choiceProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
