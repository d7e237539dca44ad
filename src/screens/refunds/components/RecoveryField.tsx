import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoneyBox } from '../../../components/forms/MoneyBox';
import { useField, type FormControl } from '../../../components/forms/useField';
import { Chip } from '../../../components/ui/Chip';
import type { Cents } from '../../../domain/money';
import type { Recoveries } from '../../../domain/refund';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';
import type { RefundFormValues } from '../refundForm';

interface RecoveryFieldProps {
  control: FormControl<RefundFormValues>;
  name: keyof Recoveries;
  limit: Cents;
  isLast: boolean;
}

/** A recovered amount, with a chip that fills in `limit`. */
export function RecoveryField({ control, name, limit, isLast }: RecoveryFieldProps): ReactNode {
  const { t } = useTranslation();
  const limitValues = { amount: formatMoney(limit) };
  const field = useField<RefundFormValues, Cents | null>({
    control,
    name,
    errorValues: limitValues,
  });
  const label = t(`refunds.form.${name}`);
  const isAtLimit = field.value === limit;
  const isNegative = field.value !== null && field.value < 0;
  const hint = isNegative
    ? t('refunds.form.negativeRecovery')
    : t('refunds.form.recoveryLimit', limitValues);

  const limitChip = limit > 0 && (
    <View style={styles.accessory}>
      <Chip
        role="checkbox"
        label={t('refunds.form.recoverAll')}
        accessibilityLabel={`${t('refunds.form.recoverAll')}: ${label}`}
        isSelected={isAtLimit}
        onPress={() => field.onChange(isAtLimit ? null : limit)}
      />
    </View>
  );

  return <MoneyBox {...field} label={label} hint={hint} accessory={limitChip} isLast={isLast} />;
}

const styles = StyleSheet.create({
  accessory: { paddingHorizontal: SPACING.xs },
});
