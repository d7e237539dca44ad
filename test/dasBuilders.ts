import { listMonths, type Month } from '../src/domain/dates';
import type { Profile } from '../src/domain/records';
import type { DasSources } from '../src/domain/tax/das';
import { buildProfile } from './builders';
import { TEST_TODAY } from './fakes/services';

/** Undated payments of 82,05 for `firstMonth` through `lastMonth`. */
export function buildDasPayments(firstMonth: Month, lastMonth: Month): DasSources['dasPayments'] {
  return Object.fromEntries(
    listMonths(firstMonth, lastMonth).map(id => [id, { id, amount: 82_05 }]),
  );
}

type SourceOverrides = Partial<Omit<DasSources, 'profile'>> & { profile?: Partial<Profile> };

export function buildDasSources({ profile, ...overrides }: SourceOverrides = {}): DasSources {
  return { profile: buildProfile(profile), dasPayments: {}, today: TEST_TODAY, ...overrides };
}
