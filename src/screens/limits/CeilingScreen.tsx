import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { YearStepper } from '../../components/ui/YearStepper';
import { getYear } from '../../domain/dates';
import { useAppSelector } from '../../state/hooks';
import { selectCeilingOutlook, selectCeilingStatus } from '../../state/selectors/limits';
import { selectEmptyMonthCount } from '../../state/selectors/priorRevenue';
import { selectProfile } from '../../state/selectors/profile';
import { selectCurrentYear } from '../../state/selectors/session';
import { NotificationInvite } from '../alerts/components/NotificationInvite';
import { CeilingChartCard } from './components/CeilingChartCard';
import { CeilingOverview } from './components/CeilingOverview';
import { CeilingSheet } from './components/CeilingSheet';
import { ExcessRules } from './components/ExcessRules';
import { MissingProfileCard } from './components/MissingProfileCard';
import { PriorRevenueLink } from './components/PriorRevenueLink';

export function CeilingScreen(): ReactNode {
  const { t } = useTranslation();
  const { openingDate } = useAppSelector(selectProfile);
  const currentYear = useAppSelector(selectCurrentYear);
  const [year, setYear] = useState(currentYear);
  const [isEditing, setIsEditing] = useState(false);
  const status = useAppSelector(state => selectCeilingStatus(state, year));
  const outlook = useAppSelector(state => selectCeilingOutlook(state, year));
  const emptyMonthCount = useAppSelector(state => selectEmptyMonthCount(state, year));
  const priorRevenueLink = <PriorRevenueLink year={year} emptyMonthCount={emptyMonthCount} />;

  return (
    <StackScreen
      title={t('limits.ceiling.title')}
      action={{
        icon: 'pencil-outline',
        label: t('limits.edit'),
        onPress: () => setIsEditing(true),
      }}
      headerContent={
        <YearStepper
          variant="gradient"
          year={year}
          firstYear={openingDate ? getYear(openingDate) : currentYear}
          lastYear={currentYear}
          onChange={setYear}
        />
      }
    >
      <ScrollBody>
        {status && openingDate ? (
          <>
            <CeilingOverview status={status} outlook={outlook} openingDate={openingDate} />
            {emptyMonthCount > 0 && priorRevenueLink}
            <CeilingChartCard key={year} status={status} outlook={outlook} />
            <NotificationInvite topic="limit" />
            <ExcessRules status={status} />
            {emptyMonthCount === 0 && priorRevenueLink}
          </>
        ) : (
          <MissingProfileCard mode="MEI" />
        )}
      </ScrollBody>
      {isEditing && <CeilingSheet year={year} onClose={() => setIsEditing(false)} />}
    </StackScreen>
  );
}
