import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { countDays, getYear } from '../../../domain/dates';
import type { DasRow } from '../../../domain/tax/das';
import { capitalizeText } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectNextDas, selectOverdueDasCount } from '../../../state/selectors/das';
import { selectToday } from '../../../state/selectors/session';
import { useDasText } from '../hooks/useDasText';

/** Covers every year, so that the selected year hides no late month. `onPress` receives the oldest one. */
export function OverdueNotice({ onPress }: { onPress(row: DasRow): void }): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const oldestRow = useAppSelector(selectNextDas);
  const overdueCount = useAppSelector(selectOverdueDasCount);
  const { formatMonth } = useDasText(getYear(today));
  if (oldestRow?.status !== 'overdue') {
    return null;
  }

  const month = formatMonth(oldestRow.month);
  const text =
    overdueCount === 1
      ? {
          title: t('das.overdue.single.title', {
            month: capitalizeText(month),
            count: countDays(oldestRow.dueDate, today),
          }),
          message: t('das.overdue.single.message'),
        }
      : {
          title: t('das.overdue.several.title', { overdueCount }),
          message: t('das.overdue.several.message', { month }),
        };
  return (
    <Notice tone="red" icon="alert-circle-outline" {...text} onPress={() => onPress(oldestRow)} />
  );
}
