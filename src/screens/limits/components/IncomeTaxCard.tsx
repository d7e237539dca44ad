import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Amount } from '../../../components/ui/Amount';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { Darf } from '../../../domain/tax/darf';
import { MIN_DARF_AMOUNT } from '../../../domain/tax/tables';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectDarf } from '../../../state/selectors/limits';
import { SPACING } from '../../../theme/spacing';
import { TaxCalculation, type TaxCalculationProps } from './TaxCalculation';

function DarfNotice({ darf: { amount, carriedAmount, dueDate } }: { darf: Darf }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const values = {
    amount: formatMoney(amount),
    carriedAmount: formatMoney(carriedAmount),
    minimum: formatMoney(MIN_DARF_AMOUNT),
  };

  if (amount === 0) {
    return <Notice tone="green" icon="check-circle-outline" message={t('limits.income.noTax')} />;
  }
  const sentences = [
    dueDate
      ? t('limits.tax.due', { ...values, date: formatDate(dueDate, 'numeric') })
      : t('limits.tax.carriesForward', values),
    ...(carriedAmount > 0 ? [t('limits.tax.includesCarried', values)] : []),
  ];
  return (
    <Notice
      tone={dueDate ? 'red' : 'amber'}
      icon={dueDate ? 'calendar-clock-outline' : 'calendar-arrow-right'}
      message={sentences.join(' ')}
    />
  );
}

export function IncomeTaxCard({ status, estimate }: TaxCalculationProps): ReactNode {
  const { t } = useTranslation();
  const darf = useAppSelector(state => selectDarf(state, status.month), shallowEqual);
  return (
    <Card>
      <View style={styles.header}>
        <SplitRow>
          <Text role="heading" variant="heading">
            {t('limits.tax.title')}
          </Text>
          <Badge tone="neutral" label={t('limits.tax.estimate')} />
        </SplitRow>
        <Amount cents={estimate.tax} variant="title" />
      </View>
      <DarfNotice darf={darf} />
      {status.used !== 0 && <TaxCalculation status={status} estimate={estimate} />}
      <Text variant="caption" color="tertiary">
        {t('limits.tax.disclaimer')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
});
