export interface Random {
  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction(): number;
  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same books on every machine. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  function nextFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  const nextInteger = (min: number, max: number) =>
    min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextFraction,
    nextInteger,
    pickItem: (items) => getCyclicItem(items, nextInteger(0, items.length - 1)),
  };
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
