import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { positiveMoneySchema } from '../../../components/forms/fieldSchemas';
import { MoneyField } from '../../../components/forms/MoneyField';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { getSuggestedYearDasAmount, getYearDasAmount } from '../../../domain/tax/das';
import { formatMoney } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectProfile } from '../../../state/selectors/profile';
import { saveDasAmount } from '../../../state/thunks/das';
import { useSheetSave } from '../hooks/useSheetSave';

const amountSchema = z.object({ amount: positiveMoneySchema });

export function DasAmountSheet({ year, onClose }: { year: number; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const profile = useAppSelector(selectProfile);
  const current = getYearDasAmount(profile, year);
  const suggestedAmount = getSuggestedYearDasAmount(profile.activities, year).amount;
  const [saveAndClose, isSaving] = useSheetSave(t('das.amount.saved'), onClose);
  const form = useForm({
    defaultValues: { amount: current.amount },
    resolver: zodResolver(amountSchema),
  });

  return (
    <Sheet title={t('das.amount.title', { year })} onClose={onClose}>
      <Text color="secondary">{t('das.amount.explanation')}</Text>
      <MoneyField
        control={form.control}
        name="amount"
        label={t('das.amount.label')}
        hint={t('das.amount.hint')}
        isLast
      />
      <Button
        label={t(current.isEstimate ? 'das.amount.confirm' : 'common.save')}
        isLoading={isSaving}
        onPress={form.handleSubmit(({ amount }) => saveAndClose(saveDasAmount(year, amount)))}
      />
      {suggestedAmount !== null && suggestedAmount !== current.amount && (
        <Button
          variant="text"
          size="small"
          label={t('das.amount.useSuggested', { amount: formatMoney(suggestedAmount) })}
          onPress={() => saveAndClose(saveDasAmount(year, null))}
        />
      )}
    </Sheet>
  );
}
