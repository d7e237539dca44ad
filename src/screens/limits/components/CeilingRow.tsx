import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { getAnnualCeiling, getStatutoryCeiling } from '../../../domain/tax/ceiling';
import { formatMoney } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectProfile } from '../../../state/selectors/profile';
import { selectCurrentYear } from '../../../state/selectors/session';

/** The whole-year ceiling of `year`, and whether the law or the owner set it. */
export function CeilingRow({ year, onPress }: { year: number; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const ceiling = useAppSelector(state => getAnnualCeiling(selectProfile(state), year));
  const isCurrentYear = useAppSelector(selectCurrentYear) === year;
  const isStatutory = ceiling === getStatutoryCeiling(year);
  return (
    <ListRow
      icon={isStatutory ? 'scale-balance' : 'pencil-outline'}
      tone={isCurrentYear ? 'green' : 'neutral'}
      title={`${year}: ${formatMoney(ceiling)}`}
      subtitle={isStatutory ? t('limits.setByLaw') : t('limits.setByOwner')}
      hasChevron
      onPress={onPress}
    />
  );
}
