import type { Profile } from '../records';

/** Returns the CNPJ in MEI mode and the CPF in CPF mode. It can be missing after a mode switch. */
export function getProfileTaxId(profile: Profile): string | undefined {
  return profile.mode === 'MEI' ? profile.cnpj : profile.cpf;
}
