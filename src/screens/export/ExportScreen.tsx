import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { FileActions } from '../../components/ui/FileActions';
import { Notice } from '../../components/ui/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { RecordKind } from '../../domain/storedData';
import { useAppSelector } from '../../state/hooks';
import { selectExportedRecords } from '../../state/selectors/csvExport';
import { selectCurrentMonth } from '../../state/selectors/session';
import { selectTotalsOfMonths } from '../../state/selectors/totals';
import {
  selectPeriodMonths,
  TREASURY_PERIODS,
  type TreasuryPeriod,
} from '../../state/selectors/treasury';
import { exportRecords } from '../../state/thunks/csvExport';
import { MissingCostNotice } from '../import/components/MissingCostNotice';
import { LedgerPeriodStepper } from '../records/components/LedgerPeriodStepper';
import type { ScreenProps } from '../routes';
import { RecordKindOptions } from './components/RecordKindOptions';
import { useExportDelivery } from './hooks/useExportDelivery';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const [period, setPeriod] = useState<TreasuryPeriod>(route.params?.unit ?? 'month');
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const [kind, setKind] = useState<RecordKind>('sales');
  const records = useAppSelector(state => selectExportedRecords(state, period, month));
  const totals = useAppSelector(state =>
    selectTotalsOfMonths(state, selectPeriodMonths(state, period, month)),
  );
  const delivery = useExportDelivery(exportRecords(kind, period, month));
  const isEmpty = records[kind].length === 0;

  return (
    <StackScreen
      title={t('csvExport.title')}
      headerContent={
        <SegmentedControl
          variant="gradient"
          label={t('common.period')}
          options={TREASURY_PERIODS.map(value => ({ value, label: t(`common.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <ScrollBody
        footer={
          <FileActions {...delivery} shareLabel={t('csvExport.share')} isDisabled={isEmpty} />
        }
      >
        {period !== 'all' && (
          <LedgerPeriodStepper unit={period} month={month} onChange={setMonth} />
        )}
        <RecordKindOptions
          records={records}
          totals={totals}
          selectedKind={kind}
          onSelect={setKind}
        />
        {kind === 'sales' && <MissingCostNotice saleCount={totals.missingCostCount} />}
        {isEmpty ? (
          <Notice tone="amber" message={t('csvExport.emptyNote')} />
        ) : (
          <Notice tone="neutral" icon="table" message={t('csvExport.note')} />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
