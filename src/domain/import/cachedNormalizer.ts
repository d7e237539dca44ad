import { normalizeText } from '../text';

/** Returns `normalizeText` with a cache, for the product names and statuses that repeat throughout a file. */
export function createCachedNormalizer(): (text: string) => string {
  const cache = new Map<string, string>();
  return text => {
    let normalizedText = cache.get(text);
    if (normalizedText === undefined) {
      normalizedText = normalizeText(text);
      cache.set(text, normalizedText);
    }
    return normalizedText;
  };
}
