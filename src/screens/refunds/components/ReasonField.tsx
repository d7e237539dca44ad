import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextBox } from '../../../components/forms/TextBox';
import { useField, type FormControl } from '../../../components/forms/useField';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import type { RefundFormValues } from '../refundForm';

const GOODS_REASONS = ['defective', 'changedMind', 'wrongItem', 'notDelivered'] as const;
const SERVICE_REASONS = ['changedMind', 'notPerformed', 'dissatisfied', 'overcharged'] as const;

interface ReasonFieldProps {
  control: FormControl<RefundFormValues>;
  isService: boolean;
}

/** The reason as free text, with common ones offered while it is empty. */
export function ReasonField({ control, isService }: ReasonFieldProps): ReactNode {
  const { t } = useTranslation();
  const { onChange, ...field } = useField<RefundFormValues, string>({ control, name: 'reason' });
  const suggestions = (isService ? SERVICE_REASONS : GOODS_REASONS).map(reason =>
    t(`refunds.form.reasons.${reason}`),
  );
  return (
    <>
      <TextBox
        {...field}
        label={t('refunds.form.reason')}
        placeholder={t('refunds.form.reasonPlaceholder')}
        isLast
        onChangeText={onChange}
      />
      {field.value === '' && (
        <ChipRow>
          {suggestions.map(reason => (
            <Chip key={reason} label={reason} onPress={() => onChange(reason)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
