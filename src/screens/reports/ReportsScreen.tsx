import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Footer } from '../../components/layout/Footer';
import { StackScreen } from '../../components/layout/StackScreen';
import { FileActions } from '../../components/ui/FileActions';
import { MonthStepper } from '../../components/ui/MonthStepper';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { YearStepper } from '../../components/ui/YearStepper';
import { getMonth, getYear } from '../../domain/dates';
import {
  getFirstReportMonth,
  getInitialReportYear,
  REPORT_UNITS,
  type TaxPeriod,
} from '../../domain/reports/period';
import { buildReport } from '../../services/reports/report';
import { useAppSelector } from '../../state/hooks';
import { selectReportSources } from '../../state/selectors/reports';
import { SPACING } from '../../theme/spacing';
import type { ScreenProps } from '../routes';
import { EmptyMonthsNotice } from './components/EmptyMonthsNotice';
import { MissingTaxIdNotice } from './components/MissingTaxIdNotice';
import { ReportPreview } from './components/ReportPreview';
import { useReportDelivery } from './hooks/useReportDelivery';

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation();
  const sources = useAppSelector(selectReportSources, shallowEqual);
  const firstMonth = getFirstReportMonth(sources);
  const lastMonth = getMonth(sources.today);
  const [unit, setUnit] = useState<TaxPeriod['unit']>(route.params ? 'year' : 'month');
  const [month, setMonth] = useState(lastMonth);
  const [year, setYear] = useState(() => route.params?.year ?? getInitialReportYear(sources));

  const period = useMemo<TaxPeriod>(
    () => (unit === 'month' ? { unit, month } : { unit, year }),
    [unit, month, year],
  );
  // Deferred, so that the controls respond before a long cash book is built.
  const previewPeriod = useDeferredValue(period);
  const report = useMemo(() => buildReport(sources, previewPeriod), [sources, previewPeriod]);
  const { deliverReport, runningAction } = useReportDelivery(report);

  return (
    <StackScreen
      title={t('reports.title')}
      action={{
        icon: 'printer-outline',
        label: t('reports.print'),
        onPress: () => deliverReport('print'),
      }}
      headerContent={
        <SegmentedControl
          label={t('common.period')}
          variant="gradient"
          options={REPORT_UNITS.map(value => ({ value, label: t(`reports.units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      }
    >
      <View style={styles.body}>
        {unit === 'month' ? (
          <MonthStepper
            month={month}
            firstMonth={firstMonth}
            lastMonth={lastMonth}
            onChange={setMonth}
          />
        ) : (
          <YearStepper
            year={year}
            firstYear={getYear(firstMonth)}
            lastYear={getYear(lastMonth)}
            onChange={setYear}
          />
        )}
        <MissingTaxIdNotice profile={sources.profile} />
        {unit === 'year' && sources.profile.mode === 'MEI' && <EmptyMonthsNotice year={year} />}
        <ReportPreview html={report.html} isGenerating={runningAction !== null} />
      </View>
      <Footer>
        <FileActions
          shareLabel={t('reports.share')}
          runningAction={runningAction === 'print' ? null : runningAction}
          isDisabled={runningAction === 'print'}
          onAction={deliverReport}
        />
      </Footer>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
