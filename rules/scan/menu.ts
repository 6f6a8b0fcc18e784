import { type MenuEntry, readEntries } from '@/rules/scan/menu-entries'
import {
  isProse,
  isWrappedName,
  kindOfLabel,
  type LabelKind,
  leadingName,
  startsWithCapital,
} from '@/rules/scan/menu-labels'
import { clipRows } from '@/rules/scan/text'
import type { MenuItemReading, MenuReading } from '@/types/scan.type'

interface Entry extends MenuEntry {
  kind: LabelKind
  /** An unpriced name just before it on its row, in whichever column. */
  nameOnLeft: string | null
}

const MAX_ENTRIES_ABOVE_PRICE = 7
const MIN_CAPITALISED_SHARE = 0.25

/** Reads a menu's items, column by column, each at its first printed price. */
export function parseMenu(lines: readonly string[]): MenuReading {
  const columns: Entry[][] = []
  for (const entry of classify(readEntries(clipRows(lines)))) {
    const column = (columns[entry.column] ??= [])
    column.push(entry)
  }
  return { items: columns.flatMap(findItems) }
}

function classify(entries: MenuEntry[]): Entry[] {
  const labels = entries.map(({ label }) => label).filter(Boolean)
  const namesAreCapitalised =
    labels.filter(startsWithCapital).length >
    labels.length * MIN_CAPITALISED_SHARE
  const classified: Entry[] = []
  for (const { label, cents, row, column } of entries) {
    const kind = kindOfLabel(label, namesAreCapitalised)
    const left = classified.at(-1)
    const isName =
      left?.row === row && left.kind === 'name' && left.cents === null
    const nameOnLeft = isName ? left.label : null
    classified.push({ label, cents, row, column, kind, nameOnLeft })
  }
  return classified
}

function findItems(column: Entry[]): MenuItemReading[] {
  const entries = column.filter((entry, index) =>
    matters(entry, column[index - 1]),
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

// Add-ons are not items, and only the first of a row's sizes gives the price.
function matters(entry: Entry, previous: Entry | undefined): boolean {
  const left = previous?.row === entry.row ? previous : null
  if (entry.kind === 'add-on') return false
  if (left?.kind === 'add-on' && left.cents === null) return false
  if (entry.kind !== 'portion') return true
  return entry.cents !== null && (!left || left.cents === null)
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
  if (entry.kind === 'name') {
    const runsOn =
      next?.cents === null && isWrappedName(entry.label, next.label)
    return runsOn ? `${entry.label} ${next.label}` : entry.label
  }
  if (entry.kind === 'portion' || !startsWithCapital(entry.label)) {
    return nameAmong(above) ?? entry.nameOnLeft ?? loneCaption(entry, above)
  }
  // Over a run of priced rows stands a section's heading, not an item's name.
  const opensList =
    next !== undefined && next.cents !== null && next.kind !== 'portion'
  return (opensList ? null : nameAmong(above)) ?? entry.label
}

// However wordy, the only row over a price that stands alone must name it.
function loneCaption(price: Entry, [first, ...rest]: Entry[]): string {
  if (price.label !== '' || !first || rest.length > 0) return ''
  return startsWithCapital(first.label) ? first.label : ''
}

// A heading comes before the name and a description after it, so take the last
// name that could not be the tail of a description.
function nameAmong(entries: Entry[]): string | null {
  let name: string | null = null
  let description: string | null = null
  for (const { kind, label } of entries) {
    if (name && !description && isWrappedName(name, label)) {
      name += ` ${label}`
    } else if (kind === 'name' && (!description || isProse(description))) {
      name = label
      description = null
    } else if (name) {
      description = label
    } else if (kind === 'phrase') {
      name = label
    }
  }
  return name
}
