import { CROISSANT } from '@/test/e2e/screens/menu'
import { photographPaper, PRICE_BOARD, RECEIPT } from '@/test/e2e/support/paper'
import { expect, test } from '@/test/e2e/support/test'

const READING = { timeout: 45_000 }

test('acceptance 8: a scanned receipt raises the month’s ingredient cost', async ({
  till: { app },
  page,
  browser,
}) => {
  await app.setUp()
  await app.openMore('Purchases')
  await app.press('Scan receipt')
  await app.upload(
    'Choose from library',
    await photographPaper(browser, RECEIPT),
  )
  await expect(app.field('Total')).toHaveValue('64.25', READING)
  await expect(app.field('Vendor')).toHaveValue('MILLSTONE SUPPLY')
  await expect(app.field('Line 2')).toHaveValue('BUTTER')
  await app.press('Save purchase')

  await expect(page.getByText('March 2026')).toBeVisible()
  await expect(app.section('Cost of goods')).toContainText(
    /Ingredients\$64\.25.*revenue—/,
  )

  await app.press(/^MILLSTONE/)
  await app.choose('Packaging')
  await app.press('Save purchase')
  await expect(app.section('Spending')).toContainText(
    'Ingredients$0.00Packaging$64.25',
  )
  await app.press(/^MILLSTONE/)
  await expect(app.control('radio', 'Packaging')).toBeChecked()
  await app.press('Delete')
  await app.dialog().getByRole('button', { name: 'Delete' }).click()
  await expect(app.heading('No purchases this month')).toBeVisible()
})

test('a scanned price board adds the items that are new', async ({
  till: { app, menu },
  browser,
}) => {
  await app.setUp()
  await menu.add(CROISSANT)
  await app.goTo('Menu')
  await app.press('Scan a menu')
  await app.press('Add a photo')
  await app.upload(
    'Choose from library',
    await photographPaper(browser, PRICE_BOARD),
  )
  await expect(app.control('checkbox', 'Add Walnut Loaf')).toBeChecked(READING)
  await expect(app.control('checkbox', 'Add Croissant')).not.toBeChecked()

  await app.press('New category')
  await app.type('Category name', 'Specials')
  await app.press('Save')
  await app.tick('Add Plum Galette')
  await app.type('Price', '6,25')
  await app.press('Add 2 items')

  await app.goTo('Register')
  await expect(app.part('item-tile')).toHaveCount(3)
  await app.choose('Specials')
  await expect(app.part('item-tile')).toHaveCount(2)
  await expect(app.button('Honey Cake $6.25')).toBeVisible()
})
