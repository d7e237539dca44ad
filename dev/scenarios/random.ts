export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator, so that a scenario has the same figures on every load. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    getFraction,
    pickItem(items) {
      const item = items[Math.floor(getFraction() * items.length)];
      if (item === undefined) {
        throw new RangeError('items must not be empty');
      }
      return item;
    },
  };
}
