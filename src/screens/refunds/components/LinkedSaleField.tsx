import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useField, type FieldBinding } from '../../../components/forms/useField';
import { ACTIVITY_ICONS } from '../../../components/icons';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Card } from '../../../components/ui/Card';
import type { Sale } from '../../../domain/records';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { SPACING } from '../../../theme/spacing';
import { useStackNavigation, type ScreenProps } from '../../routes';
import type { RefundFormValues } from '../refundForm';
import { RemovableItem } from './RemovableItem';

interface LinkedSaleFieldProps extends FieldBinding<RefundFormValues, string | null> {
  sale: Sale | undefined;
  /** The refund being edited. */
  refundId: string | undefined;
}

export function LinkedSaleField({ sale, refundId, ...binding }: LinkedSaleFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useStackNavigation();
  const { pickedSaleId } = useRoute<ScreenProps<'RecordForm'>['route']>().params;
  const { onChange } = useField(binding);
  const openPicker = (): void => navigation.navigate('SalePicker', { refundId, saleId: sale?.id });

  const handlePick = useEffectEvent((saleId: string) => {
    onChange(saleId);
    // Clearing the parameter lets the same sale be picked again after it is unlinked.
    navigation.setParams({ pickedSaleId: undefined });
  });
  useEffect(() => {
    if (pickedSaleId) {
      handlePick(pickedSaleId);
    }
  }, [pickedSaleId]);

  if (!sale) {
    return (
      <ListCard>
        <ListRow
          icon="link-variant"
          tone="green"
          title={t('refunds.form.linkSale')}
          subtitle={t('refunds.form.linkHint')}
          hasChevron
          onPress={openPicker}
        />
      </ListCard>
    );
  }

  const description = sale.description || t('sales.untitled');
  return (
    <Card style={styles.card}>
      <RemovableItem
        icon={ACTIVITY_ICONS[sale.activity]}
        tone="green"
        title={description}
        subtitle={`${formatDate(sale.date, 'numeric')} · ${formatMoney(sale.grossValue)}`}
        pressLabel={t('refunds.form.changeSale', { description })}
        removeLabel={t('refunds.form.unlinkSale')}
        onPress={openPicker}
        onRemove={() => onChange(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
