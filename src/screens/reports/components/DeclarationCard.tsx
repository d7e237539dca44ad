import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeclarationDueDate } from '../../../domain/tax/declaration';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectCeilingStatus } from '../../../state/selectors/limits';
import { selectYearToDeclare } from '../../../state/selectors/reports';
import { DeadlineCard } from '../../dashboard/components/DeadlineCard';
import { getCeilingTone } from '../../limits/limitTone';
import { useStackNavigation } from '../../routes';

/** Leads to the previous year's DASN-SIMEI summary until that declaration falls due. */
export function DeclarationCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useStackNavigation();
  const year = useAppSelector(selectYearToDeclare);
  const status = useAppSelector(state => (year === null ? null : selectCeilingStatus(state, year)));
  if (year === null || !status) {
    return null;
  }

  const dueDate = getDeclarationDueDate(year);
  return (
    <DeadlineCard
      icon="file-document-outline"
      title={t('reports.declaration.title', { year })}
      details={[
        t('reports.declaration.deadline', { date: formatDate(dueDate, 'numericDayMonth') }),
      ]}
      dueDate={dueDate}
      warning={getCeilingTone(status) === 'red' ? t('reports.declaration.excess') : undefined}
      onPress={() => navigation.navigate('Reports', { year })}
    />
  );
}
