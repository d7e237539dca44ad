import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/lists/Divider';
import { FigureRow } from '../../../components/lists/FigureRow';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { Projection } from '../../../domain/tax/ceilingOutlook';
import { buildMonth } from '../../../domain/dates';
import { listCumulativeRevenue, type CumulativePoint } from '../../../domain/tax/cumulativeRevenue';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectCurrentMonth } from '../../../state/selectors/session';
import { SPACING } from '../../../theme/spacing';
import { describeProjection } from '../describeCeiling';
import type { CeilingYearProps } from './CeilingOverview';
import { CumulativeChart } from './CumulativeChart';

function ProjectionNotice({ projection }: { projection: Projection | null }): ReactNode {
  const { t } = useTranslation();
  if (!projection) {
    return <Notice tone="neutral" icon="timer-sand" message={t('limits.projection.pending')} />;
  }
  return (
    <Notice
      tone={projection.isAboveLimit ? 'amber' : 'green'}
      icon="trending-up"
      message={describeProjection(projection, t, formatMoney)}
    />
  );
}

export function CeilingChartCard({ status, outlook }: CeilingYearProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const [selectedMonth, setSelectedMonth] = useState(
    outlook ? currentMonth : buildMonth(status.year, 12),
  );
  const points = listCumulativeRevenue(status, currentMonth, outlook?.projection ?? null);
  const selectedPoint = points.find(({ month }) => month === selectedMonth);

  function getTotalLabel({ month, isProjected }: CumulativePoint): string {
    const values = { month: formatDate(month, 'month') };
    return isProjected ? t('limits.chart.projectedTotal', values) : t('limits.chart.total', values);
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('limits.chart.title')}
      </Text>
      <CumulativeChart
        year={status.year}
        limit={status.limit}
        points={points}
        selectedMonth={selectedMonth}
        describePoint={point => `${getTotalLabel(point)}: ${formatMoney(point.total)}`}
        onSelect={setSelectedMonth}
      />
      <Divider />
      {selectedPoint && (
        <View aria-live="polite" style={styles.figures}>
          <FigureRow
            isTotal
            label={getTotalLabel(selectedPoint)}
            value={formatMoney(selectedPoint.total)}
          />
          <FigureRow
            label={t('limits.chart.monthRevenue', { month: formatDate(selectedMonth, 'month') })}
            value={formatMoney(selectedPoint.revenue)}
          />
        </View>
      )}
      {outlook && <ProjectionNotice projection={outlook.projection} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.xs },
});
