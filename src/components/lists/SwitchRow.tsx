import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'subtitle'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={colors.onGradient}
          trackColor={{ false: colors.neutralFill, true: colors.greenFill }}
        />
      }
    />
  );
}
