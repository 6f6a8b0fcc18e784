import { LIMITS } from '@/constants/limits.constant'

const NOTES = [100, 500, 1_000, 2_000, 5_000, 10_000]

/** The three amounts that a customer most likely hands over, above exact. */
export function likelyCash(dueCents: number) {
  const rounded = NOTES.map((note) => Math.ceil(dueCents / note) * note)
  return [...new Set(rounded)]
    .filter((cents) => cents > dueCents && cents <= LIMITS.cents)
    .sort((a, b) => a - b)
    .slice(0, 3)
}
