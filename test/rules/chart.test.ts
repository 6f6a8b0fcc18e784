import { barsToDraw, gridLinesFor, labelOfAmount } from '@/rules/chart'

test.each([
  [1, ['$0', '$1']],
  [812, ['$0', '$5', '$10']],
  [290_000, ['$0', '$1k', '$2k', '$3k']],
  [140_000_000, ['$0', '$500k', '$1M', '$1.5M']],
])('the axis for a tallest bar of %i cents is %j', (cents, labels) => {
  expect(gridLinesFor(cents).map(labelOfAmount)).toEqual(labels)
})

test.each([
  [[6, 17], 6, 17],
  [[9], 9, 16],
  [[23], 16, 23],
])('a day with sales at %j is charted from %i to %i', (busy, first, last) => {
  const bars = Array.from({ length: 24 }, (_, start) => ({
    start,
    saleCount: Number(busy.includes(start)),
  }))
  const drawn = barsToDraw({ unit: 'hour', bars })
  expect([drawn[0].start, drawn.at(-1).start]).toEqual([first, last])
})
