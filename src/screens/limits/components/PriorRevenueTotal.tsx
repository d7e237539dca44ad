import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../components/lists/FigureRow';
import { formatMoney } from '../../../i18n/formatters';
import { sumFormRevenue, type PriorRevenueFormValues } from '../priorRevenueForm';

/** Watches the form itself, so that a keystroke does not render the other fields. */
export function PriorRevenueTotal({
  control,
}: {
  control: Control<PriorRevenueFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const total = useWatch({ control, compute: sumFormRevenue });
  return <FigureRow isTotal label={t('limits.prior.total')} value={formatMoney(total)} />;
}
