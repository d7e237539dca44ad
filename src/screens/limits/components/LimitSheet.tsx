import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { positiveMoneySchema } from '../../../components/forms/fieldSchemas';
import { MoneyField } from '../../../components/forms/MoneyField';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import type { Cents } from '../../../domain/money';
import { formatMoney } from '../../../i18n/formatters';
import { useSaveLimit, type LimitChanges } from '../hooks/useSaveLimit';

const limitSchema = z.object({ limit: positiveMoneySchema });

interface LimitSheetProps {
  label: string;
  hint: string;
  limit: Cents;
  /** The figure that the law sets, offered while `limit` differs from it. */
  legalLimit: Cents | undefined;
  buildChanges(limit: Cents): LimitChanges;
  onClose(): void;
}

export function LimitSheet({
  label,
  hint,
  limit,
  legalLimit,
  buildChanges,
  onClose,
}: LimitSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveLimit = useSaveLimit();
  const form = useForm({ defaultValues: { limit }, resolver: zodResolver(limitSchema) });
  const [saveAndClose, isSaving] = useAsyncAction(async (newLimit: Cents) => {
    await saveLimit(buildChanges(newLimit));
    Keyboard.dismiss();
    onClose();
  });

  return (
    <Sheet title={t('limits.edit')} onClose={onClose}>
      <MoneyField
        control={form.control}
        name="limit"
        label={label}
        hint={hint}
        selectTextOnFocus
        isLast
      />
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={form.handleSubmit(values => saveAndClose(values.limit))}
      />
      {legalLimit !== undefined && legalLimit !== limit && (
        <Button
          variant="tonal"
          label={t('limits.useLegalLimit', { amount: formatMoney(legalLimit) })}
          onPress={() => saveAndClose(legalLimit)}
        />
      )}
    </Sheet>
  );
}
