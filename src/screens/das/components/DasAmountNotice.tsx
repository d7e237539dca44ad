import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';

interface DasAmountNoticeProps {
  year: number;
  /** False when `year` has no suggested amount. */
  isEstimate: boolean;
  onPress(): void;
}

/** Asks the owner for the amount of `year`. */
export function DasAmountNotice({ year, isEstimate, onPress }: DasAmountNoticeProps): ReactNode {
  const { t } = useTranslation();
  const reason = isEstimate ? 'estimated' : 'unknown';
  return (
    <Notice
      tone="indigo"
      title={t(`das.amountNotice.${reason}.title`, { year })}
      message={t(`das.amountNotice.${reason}.message`)}
      onPress={onPress}
    />
  );
}
