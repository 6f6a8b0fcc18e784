import { followMenu, hasRoomFor, withLine } from '@/rules/cart'
import { likelyCash } from '@/rules/cash'
import { lineOfItem } from '@/rules/menu'
import { croissant, latte } from '@/test/support/bakery'

const cart = {
  lines: [lineOfItem(croissant, 2), lineOfItem(latte)],
  notices: [],
}

test('an item joins its line only at the same price, up to 999', () => {
  const dearer = lineOfItem({ ...croissant, priceCents: 350 })
  const quantities = (added) =>
    withLine(cart.lines, added).map(({ qty }) => qty)

  expect(quantities(lineOfItem(croissant))).toEqual([3, 1])
  expect(quantities(dearer)).toEqual([2, 1, 1])
  expect(hasRoomFor(cart.lines, lineOfItem(croissant, 997))).toBe(true)
  expect(hasRoomFor(cart.lines, lineOfItem(croissant, 998))).toBe(false)
})

test('a cart is left alone when stock or availability changes', () => {
  const soldOut = { ...croissant, stockCount: 0, availableToday: false }
  expect(followMenu(cart, [soldOut, latte])).toBe(cart)
})

test('a cart takes a new name quietly, and tells of a change in tax', () => {
  const menu = [
    { ...croissant, name: 'Butter croissant' },
    { ...latte, taxable: false },
  ]
  expect(followMenu(cart, menu)).toMatchObject({
    lines: [{ name: 'Butter croissant', qty: 2 }, { taxable: false }],
    notices: [{ kind: 'taxChanged', name: 'Latte' }],
  })
})

test.each([
  [325, [500, 1000, 2000]],
  [812, [900, 1000, 2000]],
  [2000, [5000, 10000]],
  [4660, [5000, 6000, 10000]],
])('for %i cents, the likely cash is %j', (dueCents, amounts) => {
  expect(likelyCash(dueCents)).toEqual(amounts)
})
