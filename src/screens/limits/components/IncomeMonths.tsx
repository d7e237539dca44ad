import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import type { IconName } from '../../../components/ui/Icon';
import type { IncomeStatus } from '../../../domain/tax/incomeStatus';
import { computeNetRevenue } from '../../../domain/totals';
import { capitalizeText, formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectYearIncomeStatuses } from '../../../state/selectors/limits';
import { selectYearTotals } from '../../../state/selectors/totals';
import { getIncomeTone, type LimitTone } from '../limitTone';

const TONE_ICONS: Record<LimitTone, IconName> = {
  green: 'check',
  amber: 'gauge-full',
  red: 'receipt-text-outline',
};

function IncomeMonthRow({ status }: { status: IncomeStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { month, used, percent, estimate, tax } = status;
  const tone = getIncomeTone(status);
  const taxText =
    tax > 0 ? t('limits.months.tax', { amount: formatMoney(tax) }) : t('limits.months.noTax');
  return (
    <ListRow
      icon={TONE_ICONS[tone]}
      tone={tone}
      title={capitalizeText(formatDate(month, 'month'))}
      subtitle={t('limits.percentUsed', { percent })}
      value={formatMoney(used)}
      valueCaption={estimate ? taxText : undefined}
      valueCaptionColor={tax > 0 ? 'red' : 'tertiary'}
    />
  );
}

export function IncomeMonths({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  const statuses = useAppSelector(state => selectYearIncomeStatuses(state, year), shallowEqual);
  const total = useAppSelector(state => computeNetRevenue(selectYearTotals(state, year)));
  return (
    <>
      <SectionTitle title={t('limits.months.title', { year })} detail={formatMoney(total)} />
      <ListCard>
        {statuses.map(status => (
          <IncomeMonthRow key={status.month} status={status} />
        ))}
      </ListCard>
    </>
  );
}
