import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { getYear } from '../../domain/dates';
import { getYearDasAmount, type DasRow } from '../../domain/tax/das';
import { useAppSelector } from '../../state/hooks';
import { selectProfile } from '../../state/selectors/profile';
import { selectCurrentYear } from '../../state/selectors/session';
import { NotificationInvite } from '../alerts/components/NotificationInvite';
import type { ScreenProps } from '../routes';
import { DasAmountNotice } from './components/DasAmountNotice';
import { DasAmountSheet } from './components/DasAmountSheet';
import { DasHeader } from './components/DasHeader';
import { DasHelp } from './components/DasHelp';
import { DasYearList } from './components/DasYearList';
import { MarkPaidSheet } from './components/MarkPaidSheet';
import { NextDasNotice } from './components/NextDasNotice';
import { PaymentDetailsSheet } from './components/PaymentDetailsSheet';

export function DasGuideScreen({ route }: ScreenProps<'DasGuide'>): ReactNode {
  const { t } = useTranslation();
  const currentYear = useAppSelector(selectCurrentYear);
  const [year, setYear] = useState(route.params?.year ?? currentYear);
  const [selectedRow, setSelectedRow] = useState<DasRow | null>(null);
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  const { amount, isEstimate } = getYearDasAmount(useAppSelector(selectProfile), year);
  const RowSheet = selectedRow?.status === 'paid' ? PaymentDetailsSheet : MarkPaidSheet;
  const editAmount = (): void => setIsEditingAmount(true);

  function openRow(row: DasRow): void {
    setYear(getYear(row.month));
    setSelectedRow(row);
  }

  return (
    <StackScreen
      title={t('das.title')}
      headerContent={<DasHeader year={year} onYearChange={setYear} onAmountPress={editAmount} />}
    >
      <ScrollBody>
        <NextDasNotice onPress={openRow} />
        {amount === null || isEstimate ? (
          <DasAmountNotice year={year} isEstimate={isEstimate} onPress={editAmount} />
        ) : (
          <NotificationInvite topic="das" />
        )}
        <DasYearList year={year} onRowPress={openRow} />
        <DasHelp />
      </ScrollBody>
      {selectedRow && <RowSheet row={selectedRow} onClose={() => setSelectedRow(null)} />}
      {isEditingAmount && <DasAmountSheet year={year} onClose={() => setIsEditingAmount(false)} />}
    </StackScreen>
  );
}
