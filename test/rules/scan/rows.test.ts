import { parseMenu } from '@/rules/scan/menu'
import { buildRows } from '@/rules/scan/rows'

const LETTER_WIDTH = 10
const HEIGHT = 20

const at = (text: string, left: number, top: number) => ({
  text,
  frame: { left, top, width: text.length * LETTER_WIDTH, height: HEIGHT },
})

type Fragment = ReturnType<typeof at>

function tilted({ text, frame }: Fragment, degrees: number) {
  const angle = (degrees * Math.PI) / 180
  const corner = (across: number, down: number) => {
    const x = frame.left + across * frame.width
    const y = frame.top + down * frame.height
    return {
      x: x * Math.cos(angle) - y * Math.sin(angle),
      y: x * Math.sin(angle) + y * Math.cos(angle),
    }
  }
  return {
    text,
    cornerPoints: [corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1)],
  }
}

const stack = (texts: string[], left: number, top = 0) =>
  texts.map((text, index) => at(text, left, top + index * 26))

const RECEIPT = [
  ...stack(['12.00', '4.00', '1.00', '17.00'], 450),
  ...stack(['Rye flour, stone ground', 'Yeast', 'Tax', 'Total to pay'], 0),
]
const RECEIPT_ROWS = [
  'Rye flour, stone ground\t12.00',
  'Yeast\t4.00',
  'Tax\t1.00',
  'Total to pay\t17.00',
]

test('pairs captions with prices that arrive as separate blocks', () => {
  expect(buildRows(RECEIPT)).toEqual(RECEIPT_ROWS)
})

test('joins close fragments with a space', () => {
  expect(buildRows([at('flour', 38, 2), at('Rye', 0, 0)])).toEqual([
    'Rye flour',
  ])
})

test.each([-12, -3, 5, 20, 90, 180])(
  'reads a page turned by %i degrees',
  (degrees) => {
    const fragments = RECEIPT.map((fragment) => tilted(fragment, degrees))
    expect(buildRows(fragments)).toEqual(RECEIPT_ROWS)
  },
)

test.each([-0.05, 0.04])(
  'finds a slope of %d from upright frames alone',
  (slope) => {
    const fragments = RECEIPT.map(({ text, frame }) =>
      at(text, frame.left, frame.top + slope * (frame.left + frame.width / 2)),
    )
    expect(buildRows(fragments)).toEqual(RECEIPT_ROWS)
  },
)

test('keeps tightly set rows apart though their boxes overlap', () => {
  expect(buildRows([at('Butter', 0, 0), at('Eggs', 0, 11)])).toEqual([
    'Butter',
    'Eggs',
  ])
})

test('keeps text without usable geometry, and drops blank text', () => {
  const fragments = [
    { text: 'Thank you' },
    at('Come again', NaN, 0),
    at(' ', 0, 40),
    at('Millrace', 0, 0),
  ]
  expect(buildRows(fragments)).toEqual(['Millrace', 'Thank you', 'Come again'])
})

test('marks an empty column, so that a price stays under its name', () => {
  const rows = buildRows([
    ...stack(['Seeded loaf', 'Walnut loaf', 'Potato loaf'], 0),
    ...stack(['Lemon tart', 'Apple tart', 'Cherry tart', '$5.00'], 300),
  ])
  expect(rows.slice(2)).toEqual(['Potato loaf\t\tCherry tart', '\t\t$5.00'])
})

test('keeps prices in their column when headings reach over them', () => {
  const rows = buildRows([
    ...stack(
      [
        'Baked fresh every single morning',
        'Order the day before you collect',
        'Ask about our seasonal specials',
      ],
      190,
    ),
    ...stack(['Seeded Loaf', 'Walnut Loaf', 'Potato Loaf'], 0, 78),
    ...stack(['$6.00', '$7.00', '$8.00'], 200, 78),
    ...stack(Array(8).fill('Lemon Tart $5.00'), 300, 78),
  ])
  expect(rows[3]).toBe('Seeded Loaf\t$6.00\t\tLemon Tart $5.00')
  expect(parseMenu(rows).items[1]).toEqual({
    name: 'Walnut Loaf',
    priceCents: 700,
  })
})
