export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Returns `text` in lower case, without accents and with single spaces, for comparison. */
export function normalizeText(text: string): string {
  return removeAccents(text).toLowerCase().replace(/\s+/g, ' ').trim();
}
