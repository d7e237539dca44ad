const MAX_VALUE_LENGTH = 512 * 1024;
const MAX_KEY_COUNT = 899;

function assertKeyCount(keys: string[]) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new RangeError(`a call takes at most ${MAX_KEY_COUNT} keys, got ${keys.length}`);
  }
}

/** In-memory storage with the limits of AsyncStorage on Android. `writes` records each `setMany`. */
export function createFakeKeyValueStorage() {
  const rows = new Map<string, string>();
  const writes: Record<string, string>[] = [];
  return {
    rows,
    writes,
    async getMany(keys: string[]) {
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
    },
    async setMany(entries: Record<string, string>) {
      assertKeyCount(Object.keys(entries));
      for (const [key, value] of Object.entries(entries)) {
        if (value.length > MAX_VALUE_LENGTH) {
          throw new RangeError(
            `row ${key} holds ${value.length} characters, above ${MAX_VALUE_LENGTH}`,
          );
        }
      }
      writes.push(entries);
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    async removeMany(keys: string[]) {
      assertKeyCount(keys);
      keys.forEach(key => rows.delete(key));
    },
    getAllKeys: async () => [...rows.keys()],
    clear: async () => rows.clear(),
  };
}
