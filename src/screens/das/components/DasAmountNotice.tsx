import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { getYearDasAmount } from '../../../domain/tax/das';
import { useAppSelector } from '../../../state/hooks';
import { selectProfile } from '../../../state/selectors/profile';

/** Asks for the amount of a `year` whose suggestion is an estimate or does not exist. */
export function DasAmountNotice({ year, onPress }: { year: number; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { amount, isEstimate } = getYearDasAmount(useAppSelector(selectProfile), year);
  if (amount !== null && !isEstimate) {
    return null;
  }
  const reason = isEstimate ? 'estimated' : 'unknown';
  return (
    <Notice
      tone="amber"
      title={t(`das.amountNotice.${reason}.title`, { year })}
      message={t(`das.amountNotice.${reason}.message`)}
      onPress={onPress}
    />
  );
}
