import { z } from 'zod';
import { positiveMoneySchema, withMessage } from '../../components/forms/fieldSchemas';
import { getMonth, getYear, type IsoDate, type Month } from '../../domain/dates';
import { ACTIVITIES, MODES, type Mode, type Profile } from '../../domain/records';
import { getAnnualCeiling, setAnnualCeiling } from '../../domain/tax/ceiling';
import { listPastDueMonths } from '../../domain/tax/dasSchedule';
import { DEFAULT_MONTHLY_EXEMPTION } from '../../domain/tax/tables';
import { formatTaxId, isValidTaxId, normalizeTaxId, getProfileTaxId } from '../../domain/taxId';
import type { ProfileAnswers } from '../../state/thunks/setup';

const fieldsSchema = z.object({
  mode: z.enum(MODES),
  displayName: z.string().trim().min(1, withMessage('profile.errors.nameRequired')),
  taxId: z.string().min(1, withMessage('profile.errors.taxIdRequired')),
  activities: z.array(z.enum(ACTIVITIES)).min(1, withMessage('profile.errors.activityRequired')),
  openingDate: z.string(),
  /** Null when the DAS is up to date. */
  firstUnpaidDasMonth: z.string().nullable(),
  /** This year's ceiling in MEI mode, the monthly limit in CPF mode. */
  limit: positiveMoneySchema,
});

export type ProfileFormValues = z.input<typeof fieldsSchema>;

/** Returns the form's values for `mode`. `profile` is absent during setup. */
export function buildProfileFormValues(
  mode: Mode,
  today: IsoDate,
  profile?: Profile,
): ProfileFormValues {
  const ceiling = getAnnualCeiling(profile ?? { annualCeilingByYear: {} }, getYear(today));
  return {
    mode,
    displayName: profile?.displayName ?? '',
    taxId: formatTaxId(mode, (profile && getProfileTaxId(profile)) ?? ''),
    activities: profile?.activities ?? [mode === 'MEI' ? 'resale' : 'service'],
    openingDate: profile?.openingDate ?? '',
    firstUnpaidDasMonth: null,
    limit: mode === 'MEI' ? ceiling : (profile?.monthlyExemption ?? DEFAULT_MONTHLY_EXEMPTION),
  };
}

/** Lists the past-due DAS months that are owed with `openingDate` and were not with `storedOpeningDate`. */
export function listAddedDasMonths(
  openingDate: IsoDate,
  storedOpeningDate: IsoDate | undefined,
  today: IsoDate,
): Month[] {
  return listPastDueMonths(openingDate, today).filter(
    month => !storedOpeningDate || month < getMonth(storedOpeningDate),
  );
}

/** The output holds only the fields of the form's mode, so saving it keeps those of the other mode. */
export function createProfileSchema(
  today: IsoDate,
  profile?: Profile,
): z.ZodType<ProfileAnswers, ProfileFormValues> {
  const year = getYear(today);
  return fieldsSchema
    .refine(({ mode, taxId }) => isValidTaxId(mode, taxId), {
      path: ['taxId'],
      ...withMessage('profile.errors.taxIdInvalid'),
    })
    .refine(({ mode, openingDate }) => mode === 'CPF' || openingDate !== '', {
      path: ['openingDate'],
      ...withMessage('profile.errors.openingDateRequired'),
    })
    .refine(({ mode, openingDate }) => mode === 'CPF' || getYear(openingDate) <= year, {
      path: ['openingDate'],
      ...withMessage('profile.errors.openingDateTooLate'),
    })
    .transform(({ taxId, openingDate, firstUnpaidDasMonth, limit, ...sharedFields }) => {
      if (sharedFields.mode === 'CPF') {
        return {
          profile: { ...sharedFields, cpf: normalizeTaxId(taxId), monthlyExemption: limit },
        };
      }
      return {
        profile: {
          ...sharedFields,
          cnpj: normalizeTaxId(taxId),
          openingDate,
          annualCeilingByYear: setAnnualCeiling(profile?.annualCeilingByYear ?? {}, year, limit),
        },
        paidDasMonths: listAddedDasMonths(openingDate, profile?.openingDate, today).filter(
          month => firstUnpaidDasMonth === null || month < firstUnpaidDasMonth,
        ),
      };
    });
}
