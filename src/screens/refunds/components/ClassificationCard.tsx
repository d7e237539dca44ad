import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityField } from '../../../components/forms/ActivityField';
import { CheckboxField } from '../../../components/forms/CheckboxField';
import type { FormControl } from '../../../components/forms/useField';
import { useAppSelector } from '../../../state/hooks';
import { selectMode } from '../../../state/selectors/profile';
import type { RefundFormValues } from '../refundForm';
import { FormSection } from './FormSection';

/** Asks an unlinked refund for the tax classification that a linked one takes from its sale. */
export function ClassificationCard({
  control,
}: {
  control: FormControl<RefundFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const mode = useAppSelector(selectMode);
  return (
    <FormSection
      title={t('refunds.form.classification')}
      description={t('refunds.form.classificationHint')}
    >
      <ActivityField control={control} name="activity">
        <CheckboxField control={control} name="hasInvoice" label={t('common.withInvoice')} />
        {mode === 'CPF' && (
          <CheckboxField control={control} name="isFromCompany" label={t('common.fromCompany')} />
        )}
      </ActivityField>
    </FormSection>
  );
}
