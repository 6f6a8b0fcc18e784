import type { TradingDay } from '@/dev/sample/calendar'
import type { Database } from '@/repositories/database'

/** Something that staff did between two sales. */
export interface Scene {
  daysAgo: number
  /** From 0 at opening to 1 at the end of selling, which today can be now. */
  through: number
  play: (db: Database) => Promise<unknown>
}

/** A day's scenes in order, each with its time. */
export const scenesOn = (
  { daysAgo, opensAt, sellsUntil }: TradingDay,
  scenes: Scene[],
) =>
  scenes
    .filter((scene) => scene.daysAgo === daysAgo)
    .sort((a, b) => a.through - b.through)
    .map(({ through, play }) => ({
      at: opensAt + Math.floor((sellsUntil - opensAt) * through),
      play,
    }))
