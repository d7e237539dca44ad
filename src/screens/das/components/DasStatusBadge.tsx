import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import { getMonth } from '../../../domain/dates';
import type { DasRow } from '../../../domain/tax/das';
import { useAppSelector } from '../../../state/hooks';
import { selectCurrentMonth } from '../../../state/selectors/session';

export function DasStatusBadge({ row }: { row: DasRow }): ReactNode {
  const { t } = useTranslation();
  const isDueThisMonth = useAppSelector(selectCurrentMonth) === getMonth(row.dueDate);
  const label = t(`das.status.${row.status}`);
  switch (row.status) {
    case 'paid':
      return <Badge label={label} tone="green" icon="check" />;
    case 'overdue':
      return <Badge label={label} tone="red" icon="alert-outline" />;
    case 'outstanding':
      return <Badge label={label} tone={isDueThisMonth ? 'amber' : 'neutral'} />;
    case 'beforeOpening':
      return <Badge label={label} tone="neutral" />;
  }
}
