import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FormControl } from '../../../components/forms/useField';
import { FigureRow } from '../../../components/lists/FigureRow';
import { computeRefundLoss, computeRemainingProfit, type LinkedSale } from '../../../domain/refund';
import { hasMissingCost } from '../../../domain/sale';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';
import { ProfitStatus } from '../../records/components/ProfitStatus';
import { toRefundAmounts, type RefundFormValues } from '../refundForm';

interface RefundPreviewProps {
  control: FormControl<RefundFormValues>;
  linkedSale: LinkedSale | undefined;
}

export function RefundPreview({ control, linkedSale }: RefundPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const amounts = useWatch({ control, compute: toRefundAmounts });

  return (
    <View style={styles.preview}>
      <ProfitStatus label={t('refunds.form.effect')} profit={-computeRefundLoss(amounts)} />
      {linkedSale && !hasLargeText && (
        <FigureRow
          label={t(
            hasMissingCost(linkedSale.sale)
              ? 'refunds.form.provisionalSaleProfit'
              : 'refunds.form.saleProfit',
          )}
          value={formatMoney(computeRemainingProfit(linkedSale, amounts))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 2, paddingBottom: SPACING.xs },
});
