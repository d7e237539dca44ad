import type { ReactNode } from 'react';
import { useAppSelector } from '../../../state/hooks';
import { selectProfile } from '../../../state/selectors/profile';
import { CeilingCard } from './CeilingCard';
import { IncomeCard } from './IncomeCard';
import { MissingProfileCard } from './MissingProfileCard';

/** The dashboard's limit for the current mode. */
export function LimitCard(): ReactNode {
  const { mode, cnpj, cpf, openingDate } = useAppSelector(selectProfile);

  if (mode === 'MEI') {
    return cnpj && openingDate ? <CeilingCard /> : <MissingProfileCard mode={mode} />;
  }
  return (
    <>
      <IncomeCard />
      {!cpf && <MissingProfileCard mode={mode} />}
    </>
  );
}
