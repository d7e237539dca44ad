import type { ReactNode } from 'react';
import type { Month } from '../../domain/dates';
import { sumAmounts, type Cents } from '../../domain/money';
import { capitalizeText, formatMoney } from '../../i18n/formatters';
import { useDateFormat } from '../../i18n/useDateFormat';
import { SectionTitle } from './SectionTitle';

/** The title of a month's group of `records`, with their subtotal. */
export function MonthTitle({
  month,
  records,
}: {
  month: Month;
  records: readonly { amount: Cents }[];
}): ReactNode {
  const { formatDate } = useDateFormat();
  return (
    <SectionTitle
      title={capitalizeText(formatDate(month, 'monthYear'))}
      detail={formatMoney(sumAmounts(records))}
    />
  );
}
