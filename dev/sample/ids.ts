const KINDS = [
  'category',
  'item',
  'sale',
  'pickup',
  'pastOrder',
  'order',
  'purchase',
  'waste',
] as const

type Kind = (typeof KINDS)[number]

const prefixOf = (kind: Kind) => `5a3b1e0${KINDS.indexOf(kind)}-0000-4000-8000-`

/** Shaped like a UUID, and the same on every run. */
export const sampleId = (kind: Kind, serial: number) =>
  prefixOf(kind) + serial.toString(16).padStart(12, '0')

/** `sampleId` as an SQL expression. */
export const sampleIdSql = (kind: Kind, serial: string) =>
  `printf('${prefixOf(kind)}%012x', ${serial})`
