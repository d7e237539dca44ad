import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { MoneyField } from '../../../components/forms/MoneyField';
import { Columns } from '../../../components/layout/Columns';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { capitalizeText, formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectMonthTotals } from '../../../state/selectors/totals';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/spacing';
import type { MonthValues, PriorRevenueFormValues } from '../priorRevenueForm';

interface PriorMonthFieldsProps {
  control: Control<PriorRevenueFormValues>;
  index: number;
  values: MonthValues;
  isLast: boolean;
  onSplit(): void;
}

/** A month's total, or one field for each category once the month is split. */
export function PriorMonthFields({
  control,
  index,
  values: { month, parts },
  isLast,
  onSplit,
}: PriorMonthFieldsProps): ReactNode {
  const { t } = useTranslation();
  const monthName = useDateFormat().formatDate(month, 'month');
  const { grossValue } = useAppSelector(state => selectMonthTotals(state, month));
  const hint =
    grossValue > 0 ? t('limits.prior.hasSales', { amount: formatMoney(grossValue) }) : undefined;

  if (parts.length === 0) {
    return (
      <MoneyField
        control={control}
        name={`months.${index}.total`}
        label={capitalizeText(monthName)}
        placeholder={t('common.notEntered')}
        hint={hint}
        isLast={isLast}
        accessory={
          <Touchable
            aria-label={t('limits.prior.splitMonth', { month: monthName })}
            onPress={onSplit}
            style={styles.splitButton}
          >
            <Text variant="note" weight="semibold" color="primary">
              {t('limits.prior.split')}
            </Text>
          </Touchable>
        }
      />
    );
  }
  return (
    <View style={styles.splitMonth}>
      <Text role="heading" variant="label">
        {capitalizeText(monthName)}
      </Text>
      <Columns minColumnWidth={140}>
        {parts.map(({ activity, invoiceStatus }, partIndex) => {
          const label = t(`limits.prior.parts.${invoiceStatus}`, {
            activity: t(`common.activities.${activity}`),
          });
          return (
            <MoneyField
              key={label}
              control={control}
              name={`months.${index}.parts.${partIndex}.amount`}
              label={label}
              aria-label={`${capitalizeText(monthName)}, ${label}`}
              isLast={isLast && partIndex === parts.length - 1}
            />
          );
        })}
      </Columns>
      <FieldMessage hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  splitButton: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  splitMonth: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
