import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

/** Repeatable chance. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start out alike.
  generator.jump();
  const next = () => (generator.next() >>> 0) / 2 ** 32;
  const below = (limit: number) => Math.floor(next() * limit);
  const hex = (length: number) =>
    Array.from({length}, () => below(16).toString(16)).join('');
  return {
    next,
    below,
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]): Item => items[below(items.length)],
    weighted<Item>(
      choices: readonly (readonly [weight: number, item: Item])[],
    ): Item {
      let left = next() * choices.reduce((sum, [weight]) => sum + weight, 0);
      return choices.find(([weight]) => (left -= weight) < 0)![1];
    },
    uuid: () =>
      `${hex(8)}-${hex(4)}-4${hex(3)}-${'89ab'[below(4)]}${hex(3)}-${hex(12)}`,
  };
}
export type Random = ReturnType<typeof createRandom>;
