import { useTranslation } from 'react-i18next';
import { countDays } from '../../../domain/dates';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';

const MAX_RELATIVE_DAY_COUNT = 60;

/** Returns the text that says when the last backup was made. */
export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useAppSelector(selectToday);
  const lastBackupDate = useAppSelector(state => state.backupStatus.lastBackupDate);

  if (lastBackupDate === undefined) {
    return t('backup.last.never');
  }
  const dayCount = countDays(lastBackupDate, today);
  if (dayCount === 0) {
    return t('backup.last.today');
  }
  return dayCount > 0 && dayCount <= MAX_RELATIVE_DAY_COUNT
    ? t('backup.last.daysAgo', { count: dayCount })
    : t('backup.last.onDate', { date: formatDate(lastBackupDate, 'numeric') });
}
