import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../components/layout/Columns';
import { Card } from '../../../components/ui/Card';
import { MetricTile } from '../../../components/ui/MetricTile';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { IsoDate } from '../../../domain/dates';
import { countCeilingMonths } from '../../../domain/tax/ceiling';
import type { CeilingOutlook } from '../../../domain/tax/ceilingOutlook';
import type { CeilingStatus } from '../../../domain/tax/ceilingStatus';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { describeCeiling } from '../describeCeiling';
import { getCeilingTone } from '../limitTone';
import { BeforeOpeningNote } from './BeforeOpeningNote';
import { LimitSummary } from './LimitSummary';

export interface CeilingYearProps {
  status: CeilingStatus;
  /** Null for a year that has ended. */
  outlook: CeilingOutlook | null;
}

function CeilingBalance({ status, outlook }: CeilingYearProps): ReactNode {
  const { t } = useTranslation();

  if (status.excessOutcome) {
    const message = describeCeiling(status, null, t, formatMoney);
    return <Notice tone={getCeilingTone(status)} icon="alert-outline" message={message} />;
  }
  if (!outlook) {
    const message = t('limits.ceiling.endedWithin', { amount: formatMoney(status.remaining) });
    return <Notice tone="green" icon="check-circle-outline" message={message} />;
  }
  return (
    <Columns>
      <MetricTile
        icon="gauge"
        tone="green"
        label={t('limits.ceiling.remaining')}
        value={status.remaining}
        caption={t('limits.ceiling.remainingCaption')}
      />
      <MetricTile
        icon="calendar-month-outline"
        tone="indigo"
        label={t('limits.ceiling.allowance')}
        value={outlook.monthlyAllowance}
        caption={t('limits.ceiling.allowanceCaption')}
      />
    </Columns>
  );
}

export function CeilingOverview({
  status,
  outlook,
  openingDate,
}: CeilingYearProps & { openingDate: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const hasEndedWithinLimit = !outlook && !status.excessOutcome;
  const monthCount = countCeilingMonths(openingDate, status.year);

  return (
    <>
      <Card>
        <LimitSummary
          size="large"
          title={t('limits.ceiling.revenue')}
          progress={status}
          tone={hasEndedWithinLimit ? 'green' : getCeilingTone(status)}
          elapsedFraction={outlook?.elapsedFraction}
        >
          {monthCount < 12 && (
            <Text variant="caption" color="tertiary">
              {t('limits.ceiling.prorated', {
                count: monthCount,
                month: formatDate(openingDate, 'month'),
              })}
            </Text>
          )}
          {status.limit !== status.statutoryLimit && (
            <Text variant="caption" color="tertiary">
              {t('limits.ceiling.edited', { amount: formatMoney(status.statutoryLimit) })}
            </Text>
          )}
          <BeforeOpeningNote amount={status.beforeOpening} />
        </LimitSummary>
      </Card>
      <CeilingBalance status={status} outlook={outlook} />
    </>
  );
}
