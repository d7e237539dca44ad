import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { countDays, getMonth, getYear } from '../../../domain/dates';
import type { DasRow } from '../../../domain/tax/das';
import { capitalizeText } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectNextDas, selectOverdueDasCount } from '../../../state/selectors/das';
import { selectToday } from '../../../state/selectors/session';
import { useDasText } from '../hooks/useDasText';

/** Shows the oldest unpaid DAS of any year once its due month starts, so that the selected year hides no late month. */
export function NextDasNotice({ onPress }: { onPress(row: DasRow): void }): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const row = useAppSelector(selectNextDas);
  const overdueCount = useAppSelector(selectOverdueDasCount);
  const { formatMonth } = useDasText(getYear(today));
  if (!row || getMonth(row.dueDate) > getMonth(today)) {
    return null;
  }

  const month = formatMonth(row);
  const isOverdue = row.status === 'overdue';
  const text =
    overdueCount > 1
      ? {
          title: t('das.notice.severalOverdue', { overdueCount }),
          message: t('das.notice.markOldest', { month }),
        }
      : {
          title: t(isOverdue ? 'das.notice.overdue' : 'das.notice.due', {
            month: capitalizeText(month),
            count: Math.abs(countDays(today, row.dueDate)),
          }),
          message: t('das.notice.mark'),
        };
  return (
    <Notice
      {...text}
      tone={isOverdue ? 'red' : 'amber'}
      icon={isOverdue ? 'alert-circle-outline' : 'calendar-clock-outline'}
      onPress={() => onPress(row)}
    />
  );
}
