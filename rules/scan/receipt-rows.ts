import { findAmounts, mendAmounts } from '@/rules/scan/amounts'
import { anyWord, countLetters } from '@/rules/scan/text'

export type RowKind =
  | 'subtotal'
  | 'surcharge'
  | 'discount'
  | 'total'
  | 'due'
  | 'cash'
  | 'card'
  | 'change'
  | 'aside'
  | 'plain'

export interface ReceiptRow {
  kind: RowKind
  /** What stands before the first amount. */
  label: string
  /** The rightmost amount. */
  cents: number | null
}

// Thermal print loses thin strokes, so these allow for the usual misreadings.
const TOTAL = String.raw`(?:t\s?[o0a]\s?t\s?[a4]\s?[l1i]|[o0]tal|tota|ttl)`
const SUB = String.raw`(?:s?ub|s\wb|su\w)\W{0,2}`
const TAX = String.raw`(?:tax(?:es|\d)?|[ghp]st|vat)`

// The first match decides: "total tax" is a tax, and "change due" is change.
const CAPTIONS: [RowKind, RegExp][] = [
  ['change', anyWord`change(?:due)? cash.?back`],
  ['subtotal', anyWord`${SUB}${TOTAL} sub.?t(?:ot|l) excl\w* before.${TAX}`],
  ['aside', anyWord`taxable suggested average ${TAX}.*included`],
  ['aside', anyWord`qty quantity ${TOTAL}.(?:items?|points) items.sold ^items`],
  ['aside', anyWord`you.?saved? savings (?:reg|regular|original|list).price`],
  [
    'aside',
    anyWord`(?:new|prev\w*|remaining|avail\w*|beg\w*|end\w*|card).bal\w*`,
  ],
  ['due', anyWord`${TOTAL}.*(?:after|rounded) rounded.${TOTAL}`],
  ['total', anyWord`(?:${TOTAL}|amount|amt).*\b(?:inc|incl\w*|with|w/)`],
  ['surcharge', anyWord`(?:sales|state|total)?${TAX} ^\W*tip gratuity`],
  ['surcharge', anyWord`(?:service|svc|delivery).(?:charge|chg|fee) surcharge`],
  ['surcharge', anyWord`^shipping freight rounding round.adj\w*`],
  ['discount', anyWord`disc(?:ounts?)? saving coupons?`],
  ['due', anyWord`(?:grand|final|invoice).?${TOTAL} payable please.pay`],
  ['due', anyWord`(?:amount|balance|total)?due to.(?:pay|be.paid)`],
  ['card', anyWord`visa\w* master.?card amex american.express discover`],
  ['card', anyWord`debit\w* credit\w* ebt ^card ^charge ^master`],
  ['cash', anyWord`cash (?:cash)?tend(?:ered)? (?:^|${TOTAL}.|amount.)tender`],
  ['cash', anyWord`paid received accepted payment`],
  ['total', anyWord`\w*total\w* ${TOTAL} tot`],
  ['card', anyWord`amount amt purchase`],
  [
    'total',
    anyWord`(?:bal|balance|to.go|(?:take|carry).?out|(?:dine|eat).?in)(?=\W*$)`,
  ],
]

const TAX_TABLE = new RegExp(`${TAX} ?(?:summary|analysis|breakdown)`, 'i')
const TAX_TABLE_ROWS = 5
const SETTLEMENT: RowKind[] = ['total', 'due', 'cash', 'card', 'change']
const TIP_RATE = /\b(?:1[5-9]|2\d) ?%.*total/i

/** Reads what each row is, by its caption, and the amount that it gives. */
export function readReceiptRows(lines: string[]): ReceiptRow[] {
  const taxTable = lines.findIndex((line) => TAX_TABLE.test(line))
  const isNearTaxTable = (index: number) =>
    taxTable >= 0 && index >= taxTable && index <= taxTable + TAX_TABLE_ROWS
  const rows = lines.map((line, index) => readRow(line, isNearTaxTable(index)))
  return recogniseGoods(joinStrayAmounts(rows))
}

function readRow(line: string, isNearTaxTable: boolean): ReceiptRow {
  const text = mendAmounts(line.trim())
  const amounts = findAmounts(text)
  const label = text.slice(0, amounts[0]?.start)
  const last = amounts.at(-1)
  if (!last) return { kind: kindOf(label) ?? 'plain', label, cents: null }

  // Tax tables and tip guides print totals that nobody paid.
  const isTable = amounts.length > 1 && (isNearTaxTable || TIP_RATE.test(text))
  const caption = text.slice(amounts.at(-2)?.end, last.start)
  const kind = isTable ? 'aside' : (kindOf(caption) ?? kindOf(text) ?? 'plain')
  return { kind, label, cents: last.cents }
}

function kindOf(caption: string): RowKind | null {
  return CAPTIONS.find(([, pattern]) => pattern.test(caption))?.[0] ?? null
}

// On curled paper an amount can land on a row of its own, beside its caption's.
function joinStrayAmounts(rows: ReceiptRow[]): ReceiptRow[] {
  const taken = new Set<number>()
  const joined = rows.map((row, index) => {
    if (row.kind === 'plain' || row.kind === 'aside' || row.cents !== null)
      return row
    for (const at of [index + 1, index - 1]) {
      const neighbour = rows[at]
      if (!neighbour || taken.has(at) || !isBareAmount(neighbour)) continue
      taken.add(at)
      return { ...row, cents: neighbour.cents }
    }
    return row
  })
  return joined.filter((_, index) => !taken.has(index))
}

function isBareAmount({ label, cents }: ReceiptRow): boolean {
  return cents !== null && countLetters(label) < 3 && !/\d/.test(label)
}

// A smaller amount above the subtotal is goods, even one named "Total yogurt".
function recogniseGoods(rows: ReceiptRow[]): ReceiptRow[] {
  const at = rows.findIndex(
    ({ kind, cents }) => kind === 'subtotal' && cents !== null,
  )
  const subtotal = rows[at]?.cents ?? 0
  return rows.map((row, index) =>
    index < at &&
    SETTLEMENT.includes(row.kind) &&
    row.cents !== null &&
    row.cents < subtotal
      ? { ...row, kind: 'plain' }
      : row,
  )
}
