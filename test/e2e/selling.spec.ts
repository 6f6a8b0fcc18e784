import { CROISSANT, LATTE } from '@/test/e2e/screens/menu'
import { expect, test } from '@/test/e2e/support/test'

test('acceptance 1: a fresh install ends on an empty Register', async ({
  till: { app, menu, register },
}) => {
  await app.setUp()
  await app.press('Add your first item')
  await menu.save(LATTE)
  await expect(register.tile('Latte')).toContainText('$4.50')
})

test('first run names each thing that is wrong, beside its field', async ({
  till: { app },
  page,
}) => {
  await page.goto('/')
  await app.type('Sales tax rate', '20.001')
  await app.typePin('New PIN', '1234')
  await app.typePin('Repeat the PIN', '1243')
  await app.press('Open the register')

  await expect(page.getByRole('alert')).toContainText([
    'Enter a name',
    'more than 20%',
    'don’t match',
  ])

  await app.type('Business name', 'Corner Bakery')
  await app.type('Sales tax rate', '8,25')
  await app.choosePin('1243')
  await app.press('Open the register')
  await expect(app.heading('Register')).toBeVisible()
})

test('with no composer, the receipt can be copied', async ({
  till: { app, register },
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await app.openSample('/?sample&sms=off')
  await register.sell(['Croissant'])
  await app.press('Text receipt')
  await app.type('Phone number', '212.555.0123')
  await app.press('Write text')

  await expect(app.dialog()).toContainText('can’t send texts')
  await app.press('Copy text')
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('Total: $3.25')
})

test.describe('with a croissant and a latte', () => {
  test.beforeEach(async ({ till: { app, menu } }) => {
    await app.setUp()
    await menu.add({ ...CROISSANT, 'Stock count': '3' }, LATTE)
  })

  test('acceptance 2: a cash sale with tax', async ({
    till: { app, register },
    page,
  }) => {
    await register.tap('Croissant', 'Latte')
    await expect(page.getByText('Subtotal $7.50Tax 8.25% $0.62')).toBeVisible()
    await expect(register.total()).toHaveText('$8.12')

    await app.press('Charge')
    await app.type('Cash received', '8.11')
    await app.press('Complete')
    await expect(app.alert('$0.01 short')).toBeVisible()

    await app.type('Cash received', ' $10 ')
    await expect(page.getByText('Change$1.88')).toBeVisible()
    await app.type(/^Phone/, '1-212-555-0123')
    await app.press('Complete')
    await expect(register.done()).toContainText(/Sale #1.*Change due\$1\.88/)

    await app.press('Text receipt')
    await expect(app.dialog()).toContainText(
      /To: \+12125550123\s*Corner Bakery\s+Sale #1\s.*1 × Croissant: \$3\.00\s+1 × Latte: \$4\.50\s+Subtotal: \$7\.50\s+Tax 8\.25%: \$0\.62\s+Total: \$8\.12\s+Cash: \$10\.00\s+Change: \$1\.88\s+Thank you!/s,
    )
  })

  test('acceptance 3: a sale that crosses the threshold raises the alert', async ({
    till: { app, register },
  }) => {
    const tile = await register.tile('Latte').boundingBox()
    await register.sell(['Croissant'])
    await expect(app.alert('Low stock: Croissant, 2 left')).toBeInViewport({
      ratio: 1,
    })
    await expect(app.tab('Menu')).toHaveAccessibleName('Menu, 1 low on stock')
    expect(await register.tile('Latte').boundingBox()).toEqual(tile)

    await register.sell(['Croissant'], 'Exact')
    await expect(app.alert('Croissant')).toHaveCount(0)
    await register.sell(['Croissant', 'Croissant'])
    await expect(app.alert('Stock of Croissant is −1')).toBeVisible()
  })

  test('acceptance 10: a wrong phone blocks the text, not the sale', async ({
    till: { app, register },
  }) => {
    await register.tap('Latte')
    await app.press('Charge')
    await app.type(/^Phone/, '12345')
    await app.choose('Card')
    await expect(app.alert('10-digit US number')).toBeVisible()
    await app.press('Complete')

    await app.press('Text receipt')
    await app.press('Write text')
    await expect(app.alert('10-digit US number')).toBeVisible()
    await expect(app.control('dialog', 'Message composer')).toHaveCount(0)

    await app.type('Phone number', '(212) 555-0123')
    await app.press('Write text')
    await expect(app.control('dialog', 'Message composer')).toContainText(
      'Sale #1',
    )
  })

  test('a quantity is typed, a custom amount added, and a line removed', async ({
    till: { app, register },
  }) => {
    await register.tap('Latte', 'Croissant')
    await app.press('Remove Croissant')
    await app.typeCount('Latte', 1000)
    await expect(app.alert('more than 999')).toBeVisible()
    await app.type('Quantity', '24')
    await app.press('Done')
    await app.press('Custom amount')
    await app.flip('Taxable')
    await app.addCustomLine('Delivery', '4,50')
    await expect(register.total()).toHaveText('$121.41')

    await app.press('Clear')
    await app.press('Clear cart')
    await expect(app.button('Charge')).toBeDisabled()
  })

  test('open and held carts survive a reload, and follow the menu', async ({
    till: { app, menu, register },
    page,
  }) => {
    await register.tap('Latte', 'Croissant')
    await app.press('Hold')
    await register.tap('Latte')
    await menu.open('Latte')
    await menu.save({ Price: '5' })
    await menu.open('Croissant')
    await app.press('Archive')
    await app.goTo('Register')
    await page.reload()

    await expect(app.alert('Latte is now $5.00')).toBeInViewport()
    await expect(register.total()).toHaveText('$5.41')
    await register.pay()
    await app.press('1 held cart')
    await app.press('Resume')
    await expect(app.alert('Croissant was archived')).toBeInViewport()
    await register.pay()
    await expect(register.done()).toContainText('Sale #2 · $5.41')
  })
})

test('the second half of a double tap never lands on something new', async ({
  till: { app, register },
}) => {
  await app.openSample()
  await register.tap('Croissant', 'Baguette')
  await app.doubleTap(app.button('Remove Croissant'))
  await app.press(/^Baguette: 1/)
  await app.type('Quantity', '3')
  await app.doubleTap(app.button('Done'))
  await expect(app.button('3 items')).toBeVisible()

  await app.doubleTap(register.tile('Croissant'))
  await expect(app.button('5 items')).toBeVisible()
})
