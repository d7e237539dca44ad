import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { RichText } from '../../../components/ui/RichText';
import { useAppSelector } from '../../../state/hooks';
import { selectCeilingOutlook, selectCeilingStatus } from '../../../state/selectors/limits';
import { selectEmptyMonthCount, selectYearToComplete } from '../../../state/selectors/priorRevenue';
import { selectCurrentYear } from '../../../state/selectors/session';
import { useStackNavigation } from '../../routes';
import { describeCeiling } from '../describeCeiling';
import { getCeilingTone } from '../limitTone';
import { BeforeOpeningNote } from './BeforeOpeningNote';
import { LimitSummary } from './LimitSummary';
import { LinkCard, type Suggestion } from './LinkCard';

function usePriorRevenueSuggestion(): Suggestion | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const year = useAppSelector(selectYearToComplete);
  const count = useAppSelector(state => selectEmptyMonthCount(state, year));
  if (count === 0) {
    return null;
  }
  return {
    message: t('limits.prior.emptyMonths', { count, year }),
    actionLabel: t('limits.prior.fillIn'),
    onPress: () => navigation.navigate('PriorRevenue', { year }),
  };
}

export function CeilingCard(): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const navigation = useStackNavigation();
  const year = useAppSelector(selectCurrentYear);
  const status = useAppSelector(state => selectCeilingStatus(state, year));
  const outlook = useAppSelector(state => selectCeilingOutlook(state, year));
  const suggestion = usePriorRevenueSuggestion();
  if (!status || !outlook) {
    return null;
  }

  return (
    <LinkCard suggestion={suggestion} onPress={() => navigation.navigate('Ceiling')}>
      <LimitSummary
        title={t('limits.ceiling.cardTitle', { year })}
        progress={status}
        tone={getCeilingTone(status)}
        elapsedFraction={outlook.elapsedFraction}
      >
        <RichText variant="note" color="secondary">
          {describeCeiling(status, outlook.projection, t, formatMoney)}
        </RichText>
        <BeforeOpeningNote amount={status.beforeOpening} />
      </LimitSummary>
    </LinkCard>
  );
}
