import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormControl } from '../../../components/forms/useField';
import { Notice } from '../../../components/ui/Notice';
import type { Sale } from '../../../domain/records';
import type { Recoveries } from '../../../domain/refund';
import { hasMissingCost } from '../../../domain/sale';
import { RECOVERY_FIELDS, toRefundAmounts, type RefundFormValues } from '../refundForm';
import { FormSection } from './FormSection';
import { RecoveryField } from './RecoveryField';

interface RecoveriesCardProps {
  control: FormControl<RefundFormValues>;
  sale: Sale;
  limits: Recoveries;
}

/** Asks only for the amounts that can be recovered or already hold a value. */
export function RecoveriesCard({ control, sale, limits }: RecoveriesCardProps): ReactNode {
  const { t } = useTranslation();
  const amounts = useWatch({ control, compute: toRefundAmounts });
  const fields = RECOVERY_FIELDS.filter(field => limits[field] > 0 || amounts[field] !== 0);
  if (fields.length === 0 && !hasMissingCost(sale)) {
    return null;
  }

  return (
    <FormSection
      title={t('refunds.form.recoveries')}
      description={t('refunds.form.recoveriesHint')}
    >
      {hasMissingCost(sale) && (
        <Notice tone="amber" icon="help-circle-outline" message={t('refunds.form.unknownCost')} />
      )}
      {fields.map(field => (
        <RecoveryField
          key={field}
          control={control}
          name={field}
          limit={limits[field]}
          isLast={field === fields.at(-1)}
        />
      ))}
    </FormSection>
  );
}
