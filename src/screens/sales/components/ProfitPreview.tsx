import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FormControl } from '../../../components/forms/useField';
import { useIsHeightLimited } from '../../../components/hooks/useIsHeightLimited';
import { StackedBar } from '../../../components/ui/StackedBar';
import {
  computeCost,
  computeMarginPercent,
  computeNetProfit,
  computeSellingExpenses,
} from '../../../domain/sale';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';
import { ProfitStatus } from '../../records/components/ProfitStatus';
import { toPreviewAmounts, type SaleFormValues } from '../saleForm';

interface ProfitPreviewProps {
  control: FormControl<SaleFormValues>;
  hasRefunds: boolean;
}

export function ProfitPreview({ control, hasRefunds }: ProfitPreviewProps): ReactNode {
  const { t } = useTranslation();
  const isHeightLimited = useIsHeightLimited();
  const amounts = useWatch({ control, compute: toPreviewAmounts });
  const cost = computeCost(amounts);
  const expenses = computeSellingExpenses(amounts);
  const profit = computeNetProfit(amounts);
  const percent = computeMarginPercent(profit, amounts.grossValue);
  const marginLabel = profit < 0 ? t('sales.form.loss') : t('sales.form.margin', { percent });
  const profitLabel = t(hasRefunds ? 'sales.form.profitBeforeRefunds' : 'sales.form.netProfit');

  return (
    <View style={styles.preview}>
      <ProfitStatus
        label={amounts.unitCost === null ? t('common.provisional') : profitLabel}
        profit={profit}
        badgeLabel={percent === null || hasRefunds ? undefined : marginLabel}
      />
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
