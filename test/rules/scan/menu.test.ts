import { parseMenu } from '@/rules/scan/menu'

const itemsOf = (...lines: string[]) =>
  parseMenu(lines).items.map((item) => `${item.name}=${item.priceCents}`)

test.each([
  'Plum Tart $4.50',
  'Plum Tart\t4,50',
  'Plum Tart........4.50',
  'Plum Tart … $4.50 each',
  '• Plum Tart* - 4.5',
  'o Plum Tart\t4.50',
  'Plum Tart eee\tseeces ee 4.50',
  'Plum Tart\tYi a Bre oe\t4.50',
  '7. Plum Tart\t4.50',
  '$4.50 Plum Tart',
  'Plum Tart 320 cal\t4.50',
  'Plum Tart\t4.50\t24.00',
  'Plum Tart\tSlice $4.50\tWhole $24',
  'Plum Tart\t\t4.50',
  'Plum Tart\twith almond cream\t4.50',
  'Plum Tart, almond cream, thyme 4.50',
])('reads the one item in %j', (row) => {
  expect(itemsOf(row)).toEqual(['Plum Tart=450'])
})

test('reads whole dollars and cents', () => {
  expect(itemsOf('Rye $8', 'Roll 75¢', 'Mint .50', 'Bun | 3')).toEqual([
    'Rye=800',
    'Roll=75',
    'Mint=50',
    'Bun=300',
  ])
})

test('takes bare numbers as prices only on a menu written that way', () => {
  expect(itemsOf('Scone 4', 'Quiche 9 GF')).toEqual(['Scone=400', 'Quiche=900'])
  const priced = Array(6).fill('Scone 4.00')
  expect(itemsOf('Lunch Box 2', ...priced)).toEqual(Array(6).fill('Scone=400'))
})

test('finds no item in hours, addresses or phone numbers', () => {
  expect(
    itemsOf(
      'Open 7 - 3',
      'Sundays 8:30',
      '18 Weir Road, Suite 4',
      'Call 503.555.0142',
      'Since 1987',
    ),
  ).toEqual([])
})

test('splits items that share a row', () => {
  expect(itemsOf('Rye\t8.00\tLatte 4.25 Mocha 4.75')).toEqual([
    'Rye=800',
    'Latte=425',
    'Mocha=475',
  ])
})

test('traces a price up its own column, past the description', () => {
  const items = itemsOf(
    'CAKES\t\tPIES',
    'Honey Cake\t\tPecan Pie',
    'Ten layers, sour cream filling\t\t$28.00',
    'Serves 8-10 people $42.00\t\tKey Lime Pie',
    '\t\tSharp and cold',
    '\t\t$26.00',
  )
  expect(items).toEqual([
    'Honey Cake=4200',
    'Pecan Pie=2800',
    'Key Lime Pie=2600',
  ])
})

test('takes the first of the sizes listed under a name', () => {
  expect(itemsOf('Cold Brew', 'Small 3.50', 'Large 4.50')).toEqual([
    'Cold Brew=350',
  ])
})

test('names a priced description from the row above', () => {
  expect(itemsOf('HAM ROLL', 'HAM, BUTTER, PICKLES\t9')).toEqual([
    'HAM ROLL=900',
  ])
})

test('does not take a heading for the name of the item under it', () => {
  expect(itemsOf('TOASTS', 'RICOTTA, HONEY\t8', 'SARDINE, LEMON\t9')).toEqual([
    'RICOTTA=800',
    'SARDINE=900',
  ])
  expect(itemsOf('PASTRIES', 'Danish - Plum, Pear or Fig\t4.00')).toEqual([
    'Danish=400',
  ])
})

test('cuts prose off a name in capitals', () => {
  expect(itemsOf('HAM ROLL with butter and pickles 9.00')).toEqual([
    'HAM ROLL=900',
  ])
})

test.each([
  [['Walnut &', 'Raisin Loaf\t7.00']],
  [['Walnut &\t7.00\t12.00', 'Raisin Loaf']],
  [['Walnut', '& Raisin Loaf', '$7.00']],
])('joins the name wrapped as %j', (rows) => {
  expect(itemsOf(...rows)).toEqual(['Walnut & Raisin Loaf=700'])
})

test('skips add-ons', () => {
  expect(
    itemsOf('Bagel 2.50', 'Add lox 4.00', 'Extra jam .50', 'Oat Milk +$0.75'),
  ).toEqual(['Bagel=250'])
})

test('reads a menu set all in lower case', () => {
  expect(itemsOf('morning bun\t4.00', 'rye loaf\t8.00')).toEqual([
    'morning bun=400',
    'rye loaf=800',
  ])
})

test('skips an add-on that a wide gap parts from its price', () => {
  expect(itemsOf('BAGELS', 'Add\tlox or capers 4.00')).toEqual([])
})

test('keeps an item whose description says "add"', () => {
  expect(itemsOf('Scone Mix - just add milk 7.00')).toEqual(['Scone Mix=700'])
})

test.each(['Rye - Half Loaf', 'Leek, Ham & Cheddar Pie'])(
  'keeps the whole of the name %j',
  (name) => {
    expect(itemsOf(`${name}\t5.00`)).toEqual([`${name}=500`])
  },
)

test.each(['Half Order 4.00', 'Kids Size 4.00'])(
  'takes %j as a size of the name above',
  (row) => {
    expect(itemsOf('Porridge', row)).toEqual(['Porridge=400'])
  },
)

test('gives a price to the nearest item, past one that has none', () => {
  expect(
    itemsOf(
      'Honey Cake',
      'Ten thin layers, sour cream filling',
      'Seed Cake',
      'caraway and orange peel 5.00',
    ),
  ).toEqual(['Seed Cake=500'])
})

test('does not take the tail of a list of flavors for a name', () => {
  expect(itemsOf('Macarons', 'Lemon, Rose, Salted', 'Caramel', '$3')).toEqual([
    'Macarons=300',
  ])
})

test('names a lone price from the one wordy row above it', () => {
  expect(itemsOf('Warm plum tart, poured cream', '$6')).toEqual([
    'Warm plum tart=600',
  ])
})

test('takes no stray number for a price among prices with dollar signs', () => {
  expect(itemsOf('Weir Road Bakery\t4', 'Rye $8', 'Bun $3')).toEqual([
    'Rye=800',
    'Bun=300',
  ])
})

test('leaves out a price whose dollar sign was read as a digit', () => {
  expect(
    itemsOf('Rye $8', 'Bun $3', 'Roll $1', 'Scone 53.50', 'Tart 4.50'),
  ).toEqual(['Rye=800', 'Bun=300', 'Roll=100', 'Tart=450'])
})
