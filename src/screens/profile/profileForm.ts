import { z } from 'zod';
import { positiveMoneySchema, withMessage } from '../../components/forms/fieldSchemas';
import { getYear, type IsoDate } from '../../domain/dates';
import { ACTIVITIES, MODES, type Mode, type Profile } from '../../domain/records';
import { getAnnualCeiling, setAnnualCeiling } from '../../domain/tax/ceiling';
import { DEFAULT_MONTHLY_EXEMPTION } from '../../domain/tax/tables';
import { formatTaxId, isValidTaxId, normalizeTaxId } from '../../domain/taxId';
import type { ProfileInput } from '../../state/thunks/setup';

const fieldsSchema = z.object({
  mode: z.enum(MODES),
  displayName: z.string().trim().min(1, withMessage('profile.errors.nameRequired')),
  taxId: z.string(),
  activities: z.array(z.enum(ACTIVITIES)).min(1, withMessage('profile.errors.activityRequired')),
  openingDate: z.string(),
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
    taxId: formatTaxId(mode, (mode === 'MEI' ? profile?.cnpj : profile?.cpf) ?? ''),
    activities: profile?.activities ?? [mode === 'MEI' ? 'resale' : 'service'],
    openingDate: profile?.openingDate ?? '',
    limit: mode === 'MEI' ? ceiling : (profile?.monthlyExemption ?? DEFAULT_MONTHLY_EXEMPTION),
  };
}

/** The output holds only the fields of the form's mode, so saving it keeps those of the other mode. */
export function createProfileSchema(
  today: IsoDate,
  profile?: Profile,
): z.ZodType<ProfileInput, ProfileFormValues> {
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
    .transform(({ taxId, openingDate, limit, ...sharedFields }) =>
      sharedFields.mode === 'MEI'
        ? {
            ...sharedFields,
            cnpj: normalizeTaxId(taxId),
            openingDate,
            annualCeilingByYear: setAnnualCeiling(profile?.annualCeilingByYear ?? {}, year, limit),
          }
        : { ...sharedFields, cpf: normalizeTaxId(taxId), monthlyExemption: limit },
    );
}
