import fc from 'fast-check'

import { LIMITS } from '@/constants/limits.constant'
import { parseMenu } from '@/rules/scan/menu'
import { parseReceipt } from '@/rules/scan/receipt'
import { buildRows } from '@/rules/scan/rows'

const RUNS = { seed: 1847, numRuns: 300 }

// Random characters alone would seldom get past the first pattern.
const PIECES = [
  ...'Total Subtotal Tax Cash Change Rye Large Oct 03/14/26 4.50 999999'.split(
    ' ',
  ),
  ...' \t\n.,-+$¢%@&/:(#|019aO',
  'Welcome to ',
]
const anyLine = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 12 }),
)
const anyNumber = fc.oneof(fc.integer({ min: 0, max: 200 }), fc.double())
const anyFragment = fc.record(
  {
    text: anyLine,
    frame: fc.record({
      left: anyNumber,
      top: anyNumber,
      width: anyNumber,
      height: anyNumber,
    }),
    cornerPoints: fc.array(fc.record({ x: anyNumber, y: anyNumber }), {
      maxLength: 5,
    }),
  },
  { requiredKeys: ['text'] },
)

const isAmount = (cents: number) =>
  Number.isInteger(cents) && cents > 0 && cents <= LIMITS.cents

function expectSoundReadings(text: string[]) {
  const { vendor, date, totalCents, lines } = parseReceipt(text)
  const { items } = parseMenu(text)
  const names = [
    vendor,
    ...lines.map((line) => line.description),
    ...items.map((item) => item.name),
  ]
  const amounts = [
    ...(totalCents === null ? [] : [totalCents]),
    ...lines.map((line) => Math.abs(line.amountCents)),
    ...items.map((item) => item.priceCents),
  ]
  expect(names).not.toContain('')
  expect(amounts.filter((cents) => !isAmount(cents))).toEqual([])
  if (date !== null) expect(new Date(date).toISOString()).toContain(date)
}

test('the parsers give a sound reading of any text', () => {
  fc.assert(
    fc.property(
      fc.array(anyLine, { maxLength: 30, size: 'max' }),
      expectSoundReadings,
    ),
    RUNS,
  )
})

test('the parsers get through very long, repetitive rows', () => {
  const pattern = fc.string({
    unit: fc.constantFrom(...PIECES),
    minLength: 1,
    maxLength: 3,
  })
  fc.assert(
    fc.property(pattern, anyLine, (repeated, ending) => {
      expectSoundReadings(
        [60, 400, 50_000].map((times) => repeated.repeat(times) + ending),
      )
    }),
    RUNS,
  )
})

test.each(['Total\t4.50', 'Rye &', '03/14/26', 'Welcome to Rye', '4.50'])(
  'the parsers get through 10,000 rows of %j',
  (row) => {
    expectSoundReadings(Array(10_000).fill(row))
  },
)

test('row building keeps every character, whatever the geometry', () => {
  const ink = (texts: string[]) => [...texts.join('').replace(/\s/g, '')].sort()
  fc.assert(
    fc.property(
      fc.array(anyFragment, { maxLength: 30, size: 'max' }),
      (fragments) => {
        expect(ink(buildRows(fragments))).toEqual(
          ink(fragments.map(({ text }) => text)),
        )
      },
    ),
    RUNS,
  )
})

test('row building gets through thousands of fragments on one row', () => {
  const fragments = Array.from({ length: 3_000 }, (_, index) => ({
    text: 'x',
    frame: { left: index * 12, top: 0, width: 10, height: 10 },
  }))
  expect(buildRows(fragments).join(' ').split(' ')).toHaveLength(3_000)
})
