import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { RecordKind } from '../../../domain/storedData';
import type { TabRoutes } from '../../../screens/routes';
import { GRADIENTS } from '../../../theme/colors';
import { SHADOWS } from '../../../theme/shadows';
import { RADII, SPACING, TAB_BAR_HEIGHT, TAB_BAR_OVERHANG } from '../../../theme/spacing';
import { createStyles } from '../../../theme/theme';

const ADD_BUTTON_SIZE = 64;
/** The "+" sits after this tab. */
const LAST_LEFT_TAB_INDEX = 1;

/** `kind` is the record that the "+" adds from the tab. */
const TABS: Record<keyof TabRoutes, { icon: IconName; kind: RecordKind }> = {
  Dashboard: { icon: 'view-grid-outline', kind: 'sales' },
  Sales: { icon: 'tag-outline', kind: 'sales' },
  Expenses: { icon: 'receipt-text-outline', kind: 'expenses' },
  Treasury: { icon: 'wallet-outline', kind: 'withdrawals' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabNames = state.routeNames as (keyof TabRoutes)[];
  const activeName = tabNames[state.index] ?? 'Dashboard';

  return (
    // The container includes the overhang, because Android drops touches outside a parent's bounds.
    <View style={styles.container}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabNames.map((name, index) => {
          const isActive = name === activeName;
          const color = isActive ? 'green' : 'tertiary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              style={[styles.tab, index === LAST_LEFT_TAB_INDEX && styles.beforeAddButton]}
            >
              <View
                collapsable={false}
                style={[styles.indicator, isActive && styles.activeIndicator]}
              >
                <Icon name={TABS[name].icon} color={color} />
              </View>
              <Text variant="compact" weight="semibold" color={color}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.addButtonRing}>
        <Touchable
          aria-label={t('common.add')}
          onPress={() => navigation.navigate('RecordForm', { kind: TABS[activeName].kind })}
          style={styles.addButton}
        >
          <Icon name="plus" size={30} color="onGradient" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: TAB_BAR_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.bar,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  beforeAddButton: { marginRight: ADD_BUTTON_SIZE },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  activeIndicator: { backgroundColor: colors.greenTint },
  addButtonRing: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  addButton: {
    ...GRADIENTS.action,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
}));
