import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountAndDateFields } from '../../../components/forms/AmountAndDateFields';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { useField, type FormControl } from '../../../components/forms/useField';
import { Card } from '../../../components/ui/Card';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { MAX_CENTS, type Cents } from '../../../domain/money';
import type { Sale } from '../../../domain/records';
import { REFUND_TYPES, type RefundType } from '../../../domain/refund';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import { SPACING } from '../../../theme/spacing';
import type { RefundFormValues } from '../refundForm';
import { ReasonField } from './ReasonField';

interface RefundMainFieldsProps {
  control: FormControl<RefundFormValues>;
  sale: Sale | undefined;
  /** The limit that `sale` sets, for the error message. */
  maximumAmount?: Cents;
  /** Called after the type or the amount changes, with the value that it had. */
  onChange(previousValues: Partial<RefundFormValues>): void;
}

export function RefundMainFields({
  control,
  sale,
  maximumAmount = MAX_CENTS,
  onChange,
}: RefundMainFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useAppSelector(selectToday);
  const activity = useWatch({ control, name: 'activity' });
  const isService = (sale?.activity ?? activity) === 'service';
  const subject = isService ? 'service' : 'goods';
  const typeField = useField<RefundFormValues, RefundType>({
    control,
    name: 'type',
    onValueChange: (_type, previousType) => onChange({ type: previousType }),
  });

  return (
    <Card>
      <AmountAndDateFields
        control={control}
        name="amount"
        dateName="date"
        label={t('refunds.form.amount')}
        today={today}
        errorValues={{
          amount: formatMoney(maximumAmount),
          date: formatDate(sale?.date ?? today, 'numeric'),
        }}
        onValueChange={(_amount, previousAmount) => onChange({ amount: previousAmount })}
      />
      <View style={styles.type}>
        <SegmentedControl
          label={t('refunds.form.type')}
          options={REFUND_TYPES.map(type => ({ value: type, label: t(`refunds.types.${type}`) }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
        <FieldMessage hint={t(`refunds.form.typeHint.${subject}.${typeField.value}`)} />
      </View>
      <ReasonField control={control} isService={isService} />
    </Card>
  );
}

const styles = StyleSheet.create({
  type: { gap: SPACING.xs },
});
