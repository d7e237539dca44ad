import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FormControl } from '../../../components/forms/useField';
import { useIsHeightLimited } from '../../../components/hooks/useIsHeightLimited';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Badge } from '../../../components/ui/Badge';
import { StackedBar } from '../../../components/ui/StackedBar';
import { Text } from '../../../components/ui/Text';
import {
  computeCost,
  computeMarginPercent,
  computeNetProfit,
  computeSellingExpenses,
} from '../../../domain/sale';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';
import { toPreviewAmounts, type SaleFormValues } from '../saleForm';

export function ProfitPreview({ control }: { control: FormControl<SaleFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const isHeightLimited = useIsHeightLimited();
  const amounts = useWatch({ control, compute: toPreviewAmounts });
  const cost = computeCost(amounts);
  const expenses = computeSellingExpenses(amounts);
  const profit = computeNetProfit(amounts);
  const percent = computeMarginPercent(profit, amounts.grossValue);
  const tone = profit < 0 ? 'red' : 'green';
  const label = t(amounts.unitCost === null ? 'common.provisional' : 'sales.form.netProfit');

  return (
    <View style={styles.preview}>
      <View accessible role="status" aria-label={`${label}: ${formatMoney(profit)}`}>
        <SplitRow>
          <View style={styles.label}>
            <Text variant={hasLargeText ? 'caption' : 'label'} weight="semibold">
              {label}
            </Text>
            {percent !== null && !hasLargeText && (
              <Badge
                tone={tone}
                label={profit < 0 ? t('sales.form.loss') : t('sales.form.margin', { percent })}
              />
            )}
          </View>
          <Text variant="amount" color={tone}>
            {formatMoney(profit)}
          </Text>
        </SplitRow>
      </View>
      {!isHeightLimited && (
        <StackedBar
          summary={t('sales.form.breakdown', {
            cost: formatMoney(cost),
            expenses: formatMoney(expenses),
          })}
          segments={[
            { label: t('treasury.legend.restock'), value: cost, color: 'blueFill' },
            { label: t('treasury.legend.expenses'), value: expenses, color: 'redFill' },
            { label: t('common.profit'), value: profit, color: 'greenFill' },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
