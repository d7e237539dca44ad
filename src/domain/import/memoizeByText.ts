import { normalizeText } from '../text';

/** For the dates, statuses and product names that repeat throughout a file. The cache lives as long as the result. */
export function memoizeByText<Result>(
  convertText: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return text => {
    let result = cache.get(text);
    if (result === undefined) {
      result = convertText(text);
      cache.set(text, result);
    }
    return result;
  };
}

export function createCachedNormalizer(): (text: string) => string {
  return memoizeByText(normalizeText);
}
