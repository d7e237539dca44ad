import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { getPeriod, PERIOD_UNITS, type PeriodUnit } from '../../domain/periods';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/session';
import { LedgerPeriodStepper } from '../records/components/LedgerPeriodStepper';
import type { ScreenProps } from '../routes';
import { BreakdownCards } from './components/BreakdownCards';
import { MonthlyCard } from './components/MonthlyCard';
import { PeriodOverview } from './components/PeriodOverview';

export function InsightsScreen({ navigation, route }: ScreenProps<'Insights'>): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [month, setMonth] = useState(route.params.month);
  const period = getPeriod(unit, month, today);

  const exportAction = {
    icon: 'tray-arrow-up',
    label: t('csvExport.title'),
    onPress: () => navigation.navigate('Export', { unit, month }),
  } as const;

  return (
    <StackScreen
      title={t('insights.title')}
      action={exportAction}
      headerContent={
        <SegmentedControl
          variant="gradient"
          label={t('common.period')}
          options={PERIOD_UNITS.map(value => ({ value, label: t(`common.periods.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      }
    >
      <ScrollBody>
        <LedgerPeriodStepper unit={unit} month={month} onChange={setMonth} />
        <PeriodOverview period={period} />
        <MonthlyCard unit={unit} month={month} onSelect={setMonth} />
        <BreakdownCards period={period} />
      </ScrollBody>
    </StackScreen>
  );
}
