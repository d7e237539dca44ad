import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getAnnualCeiling,
  getStatutoryCeiling,
  setAnnualCeiling,
} from '../../../domain/tax/ceiling';
import { useAppSelector } from '../../../state/hooks';
import { selectProfile } from '../../../state/selectors/profile';
import { LimitSheet } from './LimitSheet';

export function CeilingSheet({ year, onClose }: { year: number; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const profile = useAppSelector(selectProfile);
  return (
    <LimitSheet
      label={t('profile.limit.MEI', { year })}
      hint={t('profile.limitHint.MEI')}
      limit={getAnnualCeiling(profile, year)}
      legalLimit={getStatutoryCeiling(year)}
      buildChanges={limit => ({
        annualCeilingByYear: setAnnualCeiling(profile.annualCeilingByYear, year, limit),
      })}
      onClose={onClose}
    />
  );
}
