import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import type { Mode, Profile } from './records';

/** Version 2 accepts the letters that a CNPJ may hold since July 2026. */
const CNPJ_OPTIONS = { version: 2 } as const;

export const TAX_ID_NAMES: Record<Mode, string> = { MEI: 'CNPJ', CPF: 'CPF' };

/** Returns the CNPJ in MEI mode and the CPF in CPF mode. It can be missing after a mode switch. */
export function getProfileTaxId(profile: Profile): string | undefined {
  return profile.mode === 'MEI' ? profile.cnpj : profile.cpf;
}

/** Returns the stored form of a taxpayer number: upper case, without punctuation. */
export function normalizeTaxId(text: string): string {
  return text.toUpperCase().replace(/[\s./-]/g, '');
}

/** Verifies the check digits of a CNPJ (`mode` MEI) or a CPF (`mode` CPF). */
export function isValidTaxId(mode: Mode, text: string): boolean {
  const taxId = normalizeTaxId(text);
  return mode === 'MEI' ? isValidCnpj(taxId, CNPJ_OPTIONS) : isValidCpf(taxId);
}

/** Punctuates a complete or partial taxpayer number. */
export function formatTaxId(mode: Mode, text: string): string {
  const taxId = normalizeTaxId(text);
  return mode === 'MEI' ? formatCnpj(taxId, CNPJ_OPTIONS) : formatCpf(taxId);
}
