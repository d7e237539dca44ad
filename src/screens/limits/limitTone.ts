import type { CeilingStatus } from '../../domain/tax/ceilingStatus';
import type { IncomeStatus } from '../../domain/tax/incomeStatus';

export type LimitTone = 'green' | 'amber' | 'red';

export function getCeilingTone({ level, excessOutcome }: CeilingStatus): LimitTone {
  if (excessOutcome && excessOutcome !== 'withinLaw') {
    return 'red';
  }
  return level === 'below80' ? 'green' : 'amber';
}

/** Only an estimate above zero is red: the owner's limit says nothing about tax. */
export function getIncomeTone({ level, tax }: IncomeStatus): LimitTone {
  if (tax > 0) {
    return 'red';
  }
  return level === 'below80' ? 'green' : 'amber';
}
