import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/ui/Text';
import { getYear } from '../../../domain/dates';
import type { DasRow } from '../../../domain/tax/das';
import { capitalizeText } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useDasText } from '../hooks/useDasText';
import { DasStatusBadge } from './DasStatusBadge';

export interface DasMonthSheetProps {
  row: DasRow;
  onClose(): void;
}

/** A sheet headed by the month, due date and status of `row`. */
export function DasMonthSheet({
  row,
  children,
  onClose,
}: DasMonthSheetProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { describeDueDate } = useDasText(getYear(row.month));
  return (
    <Sheet title={t('das.name', { month: formatDate(row.month, 'monthYear') })} onClose={onClose}>
      <SplitRow>
        <Text color="secondary">{capitalizeText(describeDueDate(row))}</Text>
        <DasStatusBadge row={row} />
      </SplitRow>
      {children}
    </Sheet>
  );
}
