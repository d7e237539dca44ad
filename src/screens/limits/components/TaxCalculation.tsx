import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/lists/Divider';
import { FigureRow } from '../../../components/lists/FigureRow';
import { formatBasisPoints, type Cents } from '../../../domain/money';
import type { IncomeStatus } from '../../../domain/tax/incomeStatus';
import type { IncomeTaxEstimate } from '../../../domain/tax/incomeTax';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';

export interface TaxCalculationProps {
  status: IncomeStatus;
  estimate: IncomeTaxEstimate;
}

function SubtractedRow({ label, amount }: { label: string; amount: Cents }): ReactNode {
  return amount !== 0 && <FigureRow label={`− ${label}`} value={formatMoney(amount)} />;
}

/** The steps from the month's income to its Carnê-Leão. */
export function TaxCalculation({ status, estimate }: TaxCalculationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.rows}>
      <FigureRow label={t('limits.tax.steps.income')} value={formatMoney(status.used)} />
      <SubtractedRow label={t('limits.tax.steps.companyIncome')} amount={status.companyIncome} />
      <SubtractedRow label={t('limits.tax.steps.discount')} amount={estimate.discount} />
      <FigureRow isTotal label={t('limits.tax.steps.base')} value={formatMoney(estimate.base)} />
      <Divider />
      <FigureRow
        label={t('limits.tax.steps.rate', { rate: formatBasisPoints(estimate.rateBasisPoints) })}
        value={formatMoney(estimate.taxAtRate)}
      />
      <SubtractedRow label={t('limits.tax.steps.deduction')} amount={estimate.deduction} />
      <SubtractedRow label={t('limits.tax.steps.reduction')} amount={estimate.reduction} />
      <FigureRow isTotal label={t('limits.tax.steps.tax')} value={formatMoney(estimate.tax)} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
});
