import type { ReceiptRow, RowKind } from '@/rules/scan/receipt-rows'
import { anyWord, countLetters, tidyName } from '@/rules/scan/text'
import type { ReceiptLineReading } from '@/types/scan.type'
import { sumBy } from '@/utils/sum-by'

const SUMMARY_KINDS: RowKind[] = ['subtotal', 'total', 'due']
const PRODUCT_CODE = /\b\d{5,}[A-Z]{0,2}\b(?: [A-Z]\b)?/g
// The start of "2 @ 1.50" or "4 for 5.00", whose price has been cut off.
const QUANTITY =
  /\(?\b\d[\d.]*\s*(?:ea|pcs?|[il1]bs?|kg)?\s*(?:@|(?:x|at|for)\b)[\s\d/$]*(?:for[\s$]*)?$/i
const COLUMN_HEADING = anyWord`item description price ^sale$`

/** What was bought: the priced rows above the first subtotal or total. */
export function findLines(rows: ReceiptRow[]): ReceiptLineReading[] {
  const lines: ReceiptLineReading[] = []
  let lastRowUsed = -1
  for (const [index, row] of rows.entries()) {
    const { kind, cents } = row
    if (cents === null || cents === 0) continue
    // Some tills print the card slip, with its total, above the goods.
    if (SUMMARY_KINDS.includes(kind) && lines.length > 0) break
    if (kind !== 'plain' && kind !== 'discount') continue

    // A row of codes and quantities is named on the row above it, or below.
    const namedAt = [index, index - 1, index + 1].find(
      (at) =>
        at > lastRowUsed &&
        describe(rows[at]) &&
        (at === index || isBareName(rows[at])),
    )
    if (namedAt === undefined) continue
    lastRowUsed = Math.max(index, namedAt)
    lines.push({
      description: describe(rows[namedAt]),
      amountCents: kind === 'discount' ? -Math.abs(cents) : cents,
    })
  }
  return withoutGroupTotal(lines)
}

// Some tills caption the subtotal with a department, such as "Food". Two goods
// may add up to a third by chance, so it takes three.
function withoutGroupTotal(lines: ReceiptLineReading[]): ReceiptLineReading[] {
  const goods = lines.slice(0, -1)
  const sum = sumBy(goods, (line) => line.amountCents)
  return goods.length >= 3 && sum === lines.at(-1)?.amountCents ? goods : lines
}

function isBareName(row: ReceiptRow | undefined): boolean {
  return (
    row?.kind === 'plain' &&
    row.cents === null &&
    !row.label.includes(':') &&
    !COLUMN_HEADING.test(row.label)
  )
}

function describe(row: ReceiptRow | undefined): string {
  const cells = (row?.label ?? '')
    .replace(PRODUCT_CODE, '')
    .replace(QUANTITY, '')
    .split('\t')
  return tidyName(cells.filter((cell) => countLetters(cell) >= 3).join(' '))
}
