import { createHash } from 'node:crypto';

export function seededDice(seed) {
  let rolls = 0;
  const roll = () => createHash('sha256').update(`${seed}/${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(roll() * limit);
  return { below, chance: (share) => roll() < share, pick: (items) => items[below(items.length)] };
}
