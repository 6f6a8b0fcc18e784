import type { ReceiptRow, RowKind } from '@/rules/scan/receipt-rows'
import { bestOf } from '@/rules/scan/text'

interface Figure {
  kind: RowKind
  cents: number
}

/** One reason to believe that an amount is the total, and its weight. */
interface Cue {
  weight: number
  pointsTo: (figures: Figure[]) => number[]
}

const MAX_ADJUSTMENTS = 8
const MAX_TAX_SHARE = 0.12

// No cue is safe alone: captions are misread, cards pay part of a bill, and
// amounts slip a row. The total is the amount that most of them agree on.
const CUES: Cue[] = [
  { weight: 4, pointsTo: (figures) => captioned(figures, 'total', 'due') },
  { weight: 3, pointsTo: (figures) => captioned(figures, 'due') },
  { weight: 2, pointsTo: lastTotalBeforePayment },
  { weight: 3, pointsTo: (figures) => captioned(figures, 'card') },
  { weight: 1, pointsTo: cashWithoutChange },
  { weight: 4, pointsTo: tenderedMinusChange },
  { weight: 3.5, pointsTo: subtotalPlusTax },
  { weight: 1, pointsTo: uncaptionedSums },
  { weight: 0.5, pointsTo: untaxedSubtotals },
  { weight: -4, pointsTo: runningTotals },
]

export function findTotal(rows: ReceiptRow[]): number | null {
  const figures = rows.flatMap(({ kind, cents }) =>
    cents === null || kind === 'aside' ? [] : { kind, cents },
  )
  const scores = new Map<number, number>()
  const scoreOf = (cents: number) => scores.get(cents) ?? 0
  for (const { weight, pointsTo } of CUES) {
    for (const cents of new Set(pointsTo(figures))) {
      scores.set(cents, scoreOf(cents) + weight)
    }
  }
  // Arithmetic only chooses among printed amounts, so no total is made up.
  const candidates = figures
    .map(({ cents }) => Math.abs(cents))
    .filter((cents) => cents > 0 && scoreOf(cents) > 0)
    .sort((a, b) => b - a)
  return bestOf(candidates, scoreOf)
}

function captioned(figures: Figure[], ...kinds: RowKind[]): number[] {
  return figures
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ cents }) => Math.abs(cents))
}

function lastTotalBeforePayment(figures: Figure[]): number[] {
  const summary = figures.slice(Math.max(0, figures.findIndex(isTotal)))
  const payment = summary.findIndex(
    ({ kind }) => kind === 'cash' || kind === 'card',
  )
  const bill = payment < 0 ? summary : summary.slice(0, payment)
  return captioned(bill, 'total', 'due')
    .filter((cents) => cents > 0)
    .slice(-1)
}

function cashWithoutChange(figures: Figure[]): number[] {
  const hasChange = sum(captioned(figures, 'change')) > 0
  return hasChange ? [] : captioned(figures, 'cash')
}

function tenderedMinusChange(figures: Figure[]): number[] {
  const index = figures.findIndex(({ kind }) => kind === 'change')
  const change = figures[index]
  if (!change) return []
  const tenders = captioned(figures, 'cash', 'card')
  const splitTender = sum(captioned(figures.slice(0, index), 'cash', 'card'))
  return [...tenders, splitTender].map(
    (cents) => cents - Math.abs(change.cents),
  )
}

function subtotalPlusTax(figures: Figure[]): number[] {
  return figures.flatMap((figure, index) => {
    if (figure.kind !== 'subtotal' && !isTotal(figure)) return []
    const adjustment = adjustmentAfter(figures, index)
    return adjustment === 0 ? [] : figure.cents + adjustment
  })
}

// With the captions illegible, the shape still shows: an amount, a small part
// of it, and their sum.
function uncaptionedSums(figures: Figure[]): number[] {
  const amounts = figures.map(({ cents }) => cents)
  return amounts.filter((cents, index) => {
    const base = amounts[index - 2] ?? 0
    const tax = amounts[index - 1] ?? 0
    return tax > 0 && tax <= base * MAX_TAX_SHARE && base + tax === cents
  })
}

function untaxedSubtotals(figures: Figure[]): number[] {
  const isTaxed = sum(captioned(figures, 'surcharge')) > 0
  return isTaxed ? [] : captioned(figures, 'subtotal').slice(-1)
}

// A "total" that tax, a tip or rounding turns into the next total.
function runningTotals(figures: Figure[]): number[] {
  const totals = new Set(captioned(figures, 'total', 'due', 'card'))
  return figures.flatMap((figure, index) => {
    const adjustment = isTotal(figure) ? adjustmentAfter(figures, index) : 0
    return adjustment !== 0 && totals.has(figure.cents + adjustment)
      ? figure.cents
      : []
  })
}

function adjustmentAfter(figures: Figure[], index: number): number {
  let adjustment = 0
  for (const { kind, cents } of figures.slice(
    index + 1,
    index + 1 + MAX_ADJUSTMENTS,
  )) {
    if (kind === 'surcharge') adjustment += cents
    else if (kind === 'discount') adjustment -= Math.abs(cents)
    else break
  }
  return adjustment
}

function isTotal({ kind }: Figure): boolean {
  return kind === 'total' || kind === 'due'
}

function sum(amounts: number[]): number {
  return amounts.reduce((total, cents) => total + cents, 0)
}
