import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../theme/spacing';
import { createStyles } from '../../../theme/theme';
import { useStackNavigation } from '../../routes';

const SHORTCUTS = [
  { route: 'Import', icon: 'tray-arrow-down', tone: 'green' },
  { route: 'PriceCalculator', icon: 'calculator-variant-outline', tone: 'blue' },
  { route: 'Refunds', icon: 'arrow-u-left-top', tone: 'red' },
  { route: 'Reports', icon: 'file-chart-outline', tone: 'indigo' },
] as const;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ route, icon, tone }) => (
        <Touchable
          key={route}
          aria-label={t(`dashboard.shortcuts.${route}`)}
          onPress={() => navigation.navigate(route)}
          style={styles.shortcut}
        >
          <IconCircle icon={icon} tone={tone} size="large" />
          <Text variant="caption" weight="semibold" align="center">
            {t(`dashboard.shortcuts.${route}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, paddingVertical: SPACING.xs },
  shortcut: { width: hasLargeText ? '50%' : '25%', alignItems: 'center', gap: 6 },
}));
