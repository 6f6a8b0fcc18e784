import { COLUMN_BREAK } from '@/rules/scan/columns'
import { type MenuEntry, readEntries } from '@/rules/scan/menu-entries'
import {
  isWrappedName,
  kindOfLabel,
  type LabelKind,
  leadingName,
  startsWithCapital,
} from '@/rules/scan/menu-labels'
import { clipRows } from '@/rules/scan/text'
import type { MenuItemReading, MenuReading } from '@/types/scan.type'

interface PlacedEntry extends MenuEntry {
  row: number
  column: number
}

interface Entry extends PlacedEntry {
  kind: LabelKind
  /** An unpriced name just before it on its row, in whichever column. */
  nameOnLeft: string | null
}

const MAX_ENTRIES_ABOVE_PRICE = 7
const MIN_BARE_PRICE_SHARE = 0.2
const MIN_CAPITALISED_SHARE = 0.25

/** Reads a menu's items, column by column, each at its first printed price. */
export function parseMenu(lines: readonly string[]): MenuReading {
  const columns: Entry[][] = []
  for (const entry of classify(readPage(clipRows(lines)))) {
    const column = (columns[entry.column] ??= [])
    column.push(entry)
  }
  return { items: columns.flatMap(findItems) }
}

// A menu keeps to one style, so bare numbers are prices when they are common.
function readPage(rows: string[]): PlacedEntry[] {
  const read = (allowsBarePrices: boolean) =>
    rows.flatMap((text, row) =>
      text
        .split(COLUMN_BREAK)
        .flatMap((part, column) =>
          readEntries(part, allowsBarePrices).map((entry) => ({
            ...entry,
            row,
            column,
          })),
        ),
    )
  const strict = read(false)
  const loose = read(true)
  const bareShare = 1 - countPrices(strict) / countPrices(loose)
  return bareShare > MIN_BARE_PRICE_SHARE ? loose : strict
}

function countPrices(entries: MenuEntry[]): number {
  return entries.filter(({ cents }) => cents !== null).length
}

function classify(entries: PlacedEntry[]): Entry[] {
  const labels = entries.map(({ label }) => label).filter(Boolean)
  const namesAreCapitalised =
    labels.filter(startsWithCapital).length >
    labels.length * MIN_CAPITALISED_SHARE
  return entries
    .map((entry) => ({
      ...entry,
      kind: kindOfLabel(entry.label, namesAreCapitalised),
    }))
    .map((entry, index, all) => {
      const left = all[index - 1]
      const isName =
        left?.row === entry.row && left.kind === 'name' && left.cents === null
      return { ...entry, nameOnLeft: isName ? left.label : null }
    })
}

function findItems(column: Entry[]): MenuItemReading[] {
  const entries = column.filter(
    ({ kind, cents }) =>
      kind !== 'add-on' && (kind !== 'portion' || cents !== null),
  )
  const items: MenuItemReading[] = []
  let above: Entry[] = []
  for (const [index, entry] of entries.entries()) {
    if (entry.cents === null) {
      above = [...above, entry].slice(-MAX_ENTRIES_ABOVE_PRICE)
      continue
    }
    const name = leadingName(labelFor(entry, above, entries[index + 1]))
    if (name) items.push({ name, priceCents: entry.cents })
    above = []
  }
  return items
}

/** The words that name a price, given the unpriced entries above it. */
function labelFor(
  entry: Entry,
  above: Entry[],
  next: Entry | undefined,
): string {
  const previous = above.at(-1)
  if (previous?.kind === 'name' && isWrappedName(previous.label, entry.label)) {
    return `${previous.label} ${entry.label}`
  }
  if (entry.kind === 'name') return entry.label
  if (entry.kind === 'portion' || !startsWithCapital(entry.label)) {
    return nameAmong(above) ?? entry.nameOnLeft ?? ''
  }
  // Over a run of priced rows stands a section's heading, not an item's name.
  const opensList =
    next !== undefined && next.cents !== null && next.kind !== 'portion'
  return (opensList ? null : nameAmong(above)) ?? entry.label
}

// A heading comes before the name and a description after it, so the name is
// the last of the first run of names.
function nameAmong(entries: Entry[]): string | null {
  let name: string | null = null
  for (const { kind, label } of entries) {
    if (name !== null && isWrappedName(name, label)) name += ` ${label}`
    else if (kind === 'name') name = label
    else if (name !== null) break
    else if (kind === 'phrase') name = label
  }
  return name
}
