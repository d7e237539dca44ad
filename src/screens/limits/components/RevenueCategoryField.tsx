import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import type { Activity } from '../../../domain/records';
import { INVOICE_STATUSES } from '../../../domain/tax/revenue';
import type { PriorRevenueFormValues } from '../priorRevenueForm';

interface RevenueCategoryFieldProps {
  control: Control<PriorRevenueFormValues>;
  activities: readonly Activity[];
}

export function RevenueCategoryField({
  control,
  activities,
}: RevenueCategoryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'category' }).field;
  return (
    <>
      {activities.length > 1 && (
        <SegmentedControl
          label={t('common.activity')}
          options={activities.map(activity => ({
            value: activity,
            label: t(`common.activities.${activity}`),
          }))}
          value={value.activity}
          onChange={activity => onChange({ ...value, activity })}
        />
      )}
      <SegmentedControl
        label={t('limits.prior.invoice')}
        options={INVOICE_STATUSES.map(status => ({
          value: status,
          label: t(`limits.prior.invoiceStatuses.${status}`),
        }))}
        value={value.invoiceStatus}
        onChange={invoiceStatus => onChange({ ...value, invoiceStatus })}
      />
    </>
  );
}
