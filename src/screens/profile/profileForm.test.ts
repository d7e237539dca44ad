import { buildProfile } from '../../../test/builders';
import { TEST_TODAY } from '../../../test/fakes/services';
import type { Profile } from '../../domain/records';
import { buildProfileFormValues, createProfileSchema, type ProfileFormValues } from './profileForm';

function listPaidMonths(values: Partial<ProfileFormValues>, storedProfile?: Profile) {
  const validValues = buildProfileFormValues('MEI', TEST_TODAY, buildProfile());
  return createProfileSchema(TEST_TODAY, storedProfile).parse({ ...validValues, ...values })
    .paidDasMonths;
}

test('an up-to-date DAS marks the past-due months and leaves the next one open', () => {
  expect(listPaidMonths({ openingDate: '2026-06-15' })).toEqual(['2026-06', '2026-07', '2026-08']);
});

test('a late DAS marks only the months before the oldest unpaid one', () => {
  expect(listPaidMonths({ openingDate: '2026-06-15', firstUnpaidDasMonth: '2026-07' })).toEqual([
    '2026-06',
  ]);
});

test('an edit that keeps the opening date marks no month', () => {
  expect(listPaidMonths({ displayName: 'Outra loja' }, buildProfile())).toEqual([]);
});

test('an earlier opening date marks only the added months', () => {
  const storedProfile = buildProfile({ openingDate: '2026-03-10' });

  expect(listPaidMonths({ openingDate: '2026-01-10' }, storedProfile)).toEqual([
    '2026-01',
    '2026-02',
  ]);
});
