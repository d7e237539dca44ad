import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormControl } from '../../../components/forms/useField';
import { Notice } from '../../../components/ui/Notice';
import type { Sale } from '../../../domain/records';
import type { Recoveries } from '../../../domain/refund';
import { hasMissingCost } from '../../../domain/sale';
import type { RefundFormValues } from '../refundForm';
import { FormSection } from './FormSection';
import { RecoveryField } from './RecoveryField';

interface RecoveriesCardProps {
  control: FormControl<RefundFormValues>;
  sale: Sale;
  limits: Recoveries;
}

export function RecoveriesCard({ control, sale, limits }: RecoveriesCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection
      title={t('refunds.form.recoveries')}
      description={t('refunds.form.recoveriesHint')}
    >
      {hasMissingCost(sale) ? (
        <Notice tone="amber" icon="help-circle-outline" message={t('refunds.form.unknownCost')} />
      ) : (
        <RecoveryField control={control} name="recoveredCost" limit={limits.recoveredCost} />
      )}
      <RecoveryField control={control} name="recoveredFees" limit={limits.recoveredFees} isLast />
    </FormSection>
  );
}
