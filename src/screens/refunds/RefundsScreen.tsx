import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../components/icons';
import { StackScreen } from '../../components/layout/StackScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { MonthTitle } from '../../components/lists/MonthTitle';
import { EmptyState } from '../../components/ui/EmptyState';
import { getYear } from '../../domain/dates';
import { useAppSelector } from '../../state/hooks';
import { selectRefundsByMonth } from '../../state/selectors/refunds';
import type { ScreenProps } from '../routes';
import { RefundRow } from './components/RefundRow';
import { RefundTiles } from './components/RefundTiles';

export function RefundsScreen({ navigation }: ScreenProps<'Refunds'>): ReactNode {
  const { t } = useTranslation();
  const refundsByMonth = useAppSelector(selectRefundsByMonth);
  const [latestMonth] = refundsByMonth.keys();
  const openForm = (): void => navigation.navigate('RecordForm', { kind: 'refunds' });

  return (
    <StackScreen
      title={t('refunds.title')}
      subtitle={t('refunds.subtitle')}
      action={{ icon: 'plus', label: t('common.add'), onPress: openForm }}
    >
      <GroupedList
        groups={refundsByMonth}
        header={latestMonth && <RefundTiles year={getYear(latestMonth)} />}
        emptyState={
          <EmptyState
            icon={CATEGORY_ICONS.refunds}
            title={t('refunds.empty.title')}
            message={t('refunds.empty.message')}
            action={{ label: t('refunds.add'), onPress: openForm }}
          />
        }
        renderTitle={(month, refunds) => <MonthTitle month={month} records={refunds} />}
        renderRow={refund => <RefundRow refund={refund} titleSource="sale" />}
      />
    </StackScreen>
  );
}
