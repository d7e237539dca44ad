import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { YearStepper } from '../../../components/ui/YearStepper';
import { getYearDasAmount } from '../../../domain/tax/das';
import { formatMoney } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectFirstDasYear } from '../../../state/selectors/das';
import { selectProfile } from '../../../state/selectors/profile';
import { selectCurrentYear } from '../../../state/selectors/session';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/spacing';

interface DasHeaderProps {
  year: number;
  onYearChange(year: number): void;
  onAmountPress(): void;
}

export function DasHeader({ year, onYearChange, onAmountPress }: DasHeaderProps): ReactNode {
  const { t } = useTranslation();
  const firstYear = useAppSelector(selectFirstDasYear);
  const currentYear = useAppSelector(selectCurrentYear);
  const { amount, isEstimate } = getYearDasAmount(useAppSelector(selectProfile), year);
  const label = t(isEstimate ? 'das.amount.estimatedLabel' : 'das.amount.label');
  const amountText = amount === null ? t('common.notEntered') : formatMoney(amount);

  return (
    <SplitRow>
      <Touchable
        aria-label={`${label}: ${amountText}`}
        onPress={onAmountPress}
        style={styles.field}
      >
        <Text variant="note" color="onGradientSecondary">
          {label}
        </Text>
        <View style={styles.value}>
          <Text variant="title" color="onGradient">
            {amountText}
          </Text>
          <Icon name="pencil-outline" size={20} color="onGradient" />
        </View>
      </Touchable>
      <YearStepper
        variant="gradient"
        isCompact
        year={year}
        firstYear={firstYear}
        lastYear={currentYear + 1}
        onChange={onYearChange}
      />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: TOUCH_TARGET_SIZE },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
