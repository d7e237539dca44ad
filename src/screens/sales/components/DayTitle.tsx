import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import type { IsoDate } from '../../../domain/dates';
import type { Sale } from '../../../domain/records';
import { computeProfit } from '../../../domain/totals';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import { computeSalesTotals } from '../../../state/selectors/totals';

export function DayTitle({ date, sales }: { date: IsoDate; sales: readonly Sale[] }): ReactNode {
  const { t } = useTranslation();
  const { formatLongDay } = useDateFormat();
  const today = useAppSelector(selectToday);
  const profit = useAppSelector(state => computeProfit(computeSalesTotals(state, sales)));
  const isLoss = profit < 0;
  return (
    <SectionTitle
      title={formatLongDay(date, today)}
      detail={t(isLoss ? 'sales.result.loss' : 'sales.result.profit', {
        amount: formatMoney(Math.abs(profit)),
      })}
      detailColor={isLoss ? 'red' : undefined}
    />
  );
}
