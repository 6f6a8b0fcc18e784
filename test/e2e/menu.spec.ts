import { CROISSANT, LATTE } from '@/test/e2e/screens/menu'
import { photographPaper } from '@/test/e2e/support/paper'
import { expect, test } from '@/test/e2e/support/test'

test.beforeEach(async ({ till: { app, menu } }) => {
  await app.setUp()
  await menu.add(CROISSANT, LATTE)
})

test('acceptance 4: an archived item leaves Register and Customer Menu', async ({
  till: { app, menu },
}) => {
  await menu.open('Latte')
  await app.press('Archive')
  await app.choose('Archived')
  await expect(app.part('item-row')).toHaveText([/Latte/])

  await app.goTo('Register')
  await expect(app.part('item-tile')).toHaveText([/Croissant/])
  await app.openMore('Customer Menu')
  await app.press('Open')
  await expect(app.part('menu-card')).toHaveText([/Croissant/])
})

test('the morning bake is entered right from the list', async ({
  till: { app, menu },
}) => {
  await app.goTo('Menu')
  await expect(menu.row('Croissant')).toContainText('Margin 73.3%')
  await app.typeCount('Croissant', 1)
  await app.press('One more Croissant')
  await app.flip('Available today: Latte')

  await app.goTo('Register')
  await expect(app.part('item-tile')).toHaveText([/Croissant.*2 left/])
})

test('a photo and allergens are kept, and a long press shows the allergens', async ({
  till: { app, menu, register },
  page,
  browser,
}) => {
  await menu.open('Croissant')
  await app.press('Add a photo')
  await app.upload(
    'Choose from library',
    await photographPaper(browser, ['Photo']),
  )
  await app.button('Change photo').waitFor()
  await app.tick('Milk')
  await menu.save({ 'Other allergens': ' milk, Mustard ', Price: '0' })
  await expect(menu.row('Croissant')).toContainText('Margin —')
  await page.reload()

  await expect(register.tile('Croissant').locator('img')).toHaveJSProperty(
    'naturalWidth',
    900,
  )
  await register.tile('Croissant').click({ delay: 900 })
  await expect(app.dialog()).toContainText('ContainsMilkMustard')
  await expect(register.total()).toHaveText('$0.00')
})

test('categories are added, renamed, reordered and deleted', async ({
  till: { app, menu, register },
}) => {
  async function name(text) {
    await app.type('Category name', text)
    await app.press('Save')
  }
  await menu.open('Latte')
  await app.press('New category')
  await name('Drinks')
  await menu.save({})
  await app.press('Categories')
  await app.press('New category')
  await name(' drinks ')
  await expect(app.alert('already a category')).toBeVisible()
  await name('Eclairs')
  await app.press(/^Eclairs/)
  await name('Éclairs')
  await app.press('Move Éclairs up')
  await expect(app.part('category-row')).toHaveText([
    /^Éclairs/,
    /^Drinks1 item/,
  ])

  await app.press('Delete Drinks')
  await app.press('Delete')
  await expect(app.part('category-row')).toHaveCount(1)
  await app.back()
  await app.goTo('Register')
  await expect(register.tile('Latte')).toBeVisible()
})

test('an item stays under the finger while it is restocked from Low', async ({
  till: { app, menu },
}) => {
  await app.goTo('Menu')
  await app.typeCount('Croissant', 2)
  await app.choose('Low')
  await app.press('One more Croissant')
  await expect(menu.row('Croissant')).not.toContainText('Low stock')
  await app.press('One more Croissant')
  await expect(app.button(/^Croissant: 4/)).toBeVisible()
})

test('staff can leave an unsaved form that has locked', async ({
  till: { app, menu },
  page,
}) => {
  await menu.open('Latte')
  await app.type('Price', '9')
  await page.evaluate(() => {
    const { now } = Date
    Date.now = () => now() + 6 * 60_000
  })
  await app.heading('Enter your PIN').waitFor()
  await app.back()
  await app.press('Discard')
  await app.goTo('Register')
  await expect(app.button('Latte $4.50')).toBeVisible()
})
