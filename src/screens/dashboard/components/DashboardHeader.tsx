import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { Amount } from '../../../components/ui/Amount';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { computeProfit } from '../../../domain/totals';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectProfile } from '../../../state/selectors/profile';
import { selectCurrentMonth } from '../../../state/selectors/session';
import { selectMonthTotals } from '../../../state/selectors/totals';
import { preferencesUpdated } from '../../../state/slices/preferences';
import { GRADIENTS } from '../../../theme/colors';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/spacing';
import { ModeSwitch } from '../../profile/components/ModeSwitch';
import { useStackNavigation } from '../../routes';

/** The height by which the profit tiles overlap the header. */
export const TILE_OVERLAP = 40;

export function DashboardHeader(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatMoney = useMoneyFormat();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const displayName = useAppSelector(state => selectProfile(state).displayName);
  const amountsHidden = useAppSelector(state => state.preferences.amountsHidden);
  const month = useAppSelector(selectCurrentMonth);
  const totals = useAppSelector(state => selectMonthTotals(state, month));
  const profit = computeProfit(totals);

  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <Text
          role="heading"
          variant="heading"
          color="onGradient"
          numberOfLines={2}
          style={styles.name}
        >
          {displayName}
        </Text>
        <ModeSwitch variant="gradient" />
        <IconButton
          icon="cog-outline"
          color="onGradient"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.labelRow}>
        <Text variant="note" color="onGradientSecondary" style={styles.label}>
          {t(
            totals.missingCostCount > 0
              ? 'dashboard.provisionalMonthProfit'
              : 'dashboard.monthProfit',
            { month: formatDate(month, 'month') },
          )}
        </Text>
        <Touchable
          aria-label={t(amountsHidden ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
          onPress={() => dispatch(preferencesUpdated({ amountsHidden: !amountsHidden }))}
          style={styles.eyeButton}
        >
          <Icon
            name={amountsHidden ? 'eye-off-outline' : 'eye-outline'}
            size={20}
            color="onGradient"
          />
        </Touchable>
      </View>
      <Amount
        cents={profit}
        variant="display"
        color={profit < 0 ? 'onGradientNegative' : 'onGradient'}
      />
      <Text variant="note" color="onGradientSecondary">
        {t('dashboard.monthExpenses', { amount: formatMoney(totals.otherExpenses) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...GRADIENTS.dashboard,
    paddingHorizontal: 20,
    paddingTop: SPACING.sm,
    paddingBottom: TILE_OVERLAP + SPACING.lg,
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.md,
    marginBottom: SPACING.sm,
  },
  name: { flex: 1 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -14,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  label: { flexShrink: 1, paddingVertical: 14, pointerEvents: 'none' },
  eyeButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
});
