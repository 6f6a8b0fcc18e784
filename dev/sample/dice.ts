const PRIME = 2_147_483_647

// Each die has a multiplier of its own, so that they do not fall together.
const DICE = {
  arrival: 742_938_285,
  method: 950_706_376,
  bill: 1_226_874_159,
  lineCount: 62_089_911,
  item: 1_343_714_438,
  qty: 630_360_016,
  waste: 397_204_094,
}

type Die = keyof typeof DICE

/**
 * SQL for a number from 0 to `sides` − 1 that looks random, but depends only
 * on `seed`. SQLite's own `random()` cannot be seeded.
 */
export function roll(die: Die, seed: string, sides: number | string) {
  const mixed = `((${seed}) * ${DICE[die]} % ${PRIME})`
  return `(${mixed} * ${mixed} % ${PRIME} % ${sides})`
}

/** SQL for one of several values, each given with its chance in percent. */
export function pick(
  die: Die,
  seed: string,
  chances: [value: string | number, percent: number][],
) {
  let bound = 0
  const cases = chances.map(([value, percent]) => {
    bound += percent
    const literal = typeof value === 'string' ? `'${value}'` : value
    return `WHEN ${roll(die, seed, 100)} < ${bound} THEN ${literal}`
  })
  return `CASE ${cases.join(' ')} END`
}

/** Goes round a list that is not empty. */
export const inTurn = <Value>(values: readonly Value[], turn: number) =>
  values[turn % values.length] as Value
