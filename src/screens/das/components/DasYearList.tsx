import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../components/lists/FigureRow';
import { ListCard } from '../../../components/lists/ListCard';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Card } from '../../../components/ui/Card';
import type { DasRow } from '../../../domain/tax/das';
import { summarizeDasRows } from '../../../domain/tax/dasSchedule';
import { formatMoney } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectDasRows } from '../../../state/selectors/das';
import { useResetYear } from '../hooks/useResetYear';
import { DasMonthRow } from './DasMonthRow';

interface DasYearListProps {
  year: number;
  onRowPress(row: DasRow): void;
}

export function DasYearList({ year, onRowPress }: DasYearListProps): ReactNode {
  const { t } = useTranslation();
  const rows = useAppSelector(state => selectDasRows(state, year));
  const { paidCount, outstandingCount, totals } = summarizeDasRows(rows);
  const resetYear = useResetYear(year, paidCount);

  return (
    <>
      <SectionTitle
        title={t('das.summary', { count: paidCount, outstandingCount })}
        action={{ label: t('das.reset.action'), onPress: resetYear }}
      />
      <ListCard>
        {rows.map(row => (
          <DasMonthRow key={row.month} row={row} onPress={() => onRowPress(row)} />
        ))}
      </ListCard>
      {totals && (
        <Card>
          <FigureRow label={t('das.totals.paid', { year })} value={formatMoney(totals.paid)} />
          <FigureRow
            isTotal
            label={t('das.totals.outstanding')}
            value={formatMoney(totals.outstanding)}
          />
        </Card>
      )}
    </>
  );
}
