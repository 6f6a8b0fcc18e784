import { CROISSANT, LATTE } from '@/test/e2e/screens/menu'
import { expect, test } from '@/test/e2e/support/test'

test.describe('in a new bakery', () => {
  test.beforeEach(async ({ till: { app, menu } }) => {
    await app.setUp()
    await menu.add(CROISSANT, LATTE)
  })

  test('acceptance 5: editing a quantity recomputes the sale and returns stock', async ({
    till: { app, menu, register, transactions },
  }) => {
    await register.sell(['Croissant', 'Croissant'])
    await transactions.open(1)
    await app.press('Edit sale')
    await app.press('One less Croissant')
    await expect(transactions.preview()).toContainText(
      /Total\$6\.50 → \$3\.25Croissant stock8 → 9.*Give back · Card\$3\.25/,
    )
    await app.press('Save changes')

    await expect(transactions.summary()).toContainText(
      'Tax 8.25%$0.25Total$3.25',
    )
    await expect(app.section('History')).toContainText('Croissant2 → 1')
    await app.back()
    await expect(transactions.row(1)).toContainText(/Edited.*\$3\.25/)
    await app.back()
    await menu.open('Croissant')
    await expect(app.field('Stock count')).toHaveValue('9')
    await app.press('Stock history')
    await app.press(/^Edit of sale #1.*9 left \+1/)
    await expect(app.heading('Sale #1')).toBeVisible()
  })

  test('acceptance 6: a void takes the sale off the day’s revenue', async ({
    till: { app, register, transactions },
  }) => {
    await register.sell(['Croissant', 'Latte'], 'Exact')
    await register.sell(['Croissant'])
    await app.goTo('Reports')
    await expect(app.part('report')).toContainText('Revenue$11.37')

    await transactions.row(2).click()
    await transactions.voidOpenSale()
    await expect(app.button('Edit sale')).toHaveCount(0)
    await app.back()
    await expect(app.part('report')).toContainText('Revenue$8.12')
    await expect(app.control('img', 'Cash 100%')).toBeVisible()
  })

  test('a cash sale edited upward asks for the cash again, and warns of low stock', async ({
    till: { app, register, transactions },
  }) => {
    await register.sell(['Latte'], '$5')
    await transactions.open(1)
    await app.press('Edit sale')
    await app.press('Add an item')
    await app.pickItem('Croissant')
    await app.typeCount('Croissant', 8)
    await app.press('Save changes')
    await expect(app.alert('Enter an amount')).toBeVisible()

    await app.type('Cash received', '25')
    await expect(app.alert('$0.98 short')).toBeVisible()
    await app.type('Cash received', '40')
    await app.press('Save changes')
    await expect(transactions.summary()).toContainText(
      'Tendered$44.87Change$14.02',
    )
    await expect(app.alert('Low stock: Croissant, 2 left')).toBeVisible()
  })

  test('emptying a sale offers the void, and leaving asks first', async ({
    till: { app, register, transactions },
  }) => {
    await register.sell(['Croissant'])
    await transactions.open(1)
    await app.press('Edit sale')
    await app.press('Remove Croissant')
    await expect(app.button('Save changes')).toBeDisabled()
    await app.back()
    await app.press('Keep editing')

    await app.press('Void sale')
    await app.flip('Put items back in stock')
    await app.type('Reason (optional)', 'Dropped on the floor')
    await app.press('Void sale')
    await expect(app.section('History')).toContainText(
      'Dropped on the floorStock didn’t change',
    )
  })
})

test('an earlier day’s sale asks whether money moves now', async ({
  till: { app, transactions },
}) => {
  await app.openSample()
  await app.openMore('Transactions')
  await app.unlock()
  await app.search('#700')
  await expect(transactions.rows()).toHaveCount(1)
  await transactions.row(700).click()

  await app.press('Edit sale')
  await app.press(/^One more/)
  await app.choose('Other')
  await app.press('Save changes')
  await expect(app.dialog()).toContainText('Does money change hands now?')
  await app.press('Save changes')
  await expect(app.section('Payments')).toContainText('Paid · OtherToday')

  await app.press('Void sale')
  await app.choose('Only fix the record')
  await app.press('Void sale')
  await expect(app.section('Payments')).toContainText('Record corrected')
  await app.press('Text receipt')
  await app.type('Phone number', '2125550123')
  await app.press('Write text')
  await expect(app.control('dialog', 'Message composer')).toContainText(
    'VOIDED',
  )
})

test('the list pages back through history and keeps its place', async ({
  till: { app, transactions },
  page,
}) => {
  await app.openSample()
  await app.openMore('Transactions')
  await app.unlock()
  const [, newest] = /#(\d+)/.exec(
    await transactions.rows().first().innerText(),
  )
  const older = transactions.row(newest - 130)

  await page.mouse.move(200, 500)
  await expect(async () => {
    await page.mouse.wheel(0, 500)
    await expect(older).toBeInViewport({ ratio: 1, timeout: 200 })
  }).toPass({ intervals: [0], timeout: 60_000 })
  const place = await older.boundingBox()

  await older.click()
  await app.press('Edit sale')
  await app.type('Note', 'For the Saturday market')
  await app.press('Save changes')
  await app.section('History').waitFor()
  await app.back()
  await expect(older).toContainText('Edited')
  expect((await older.boundingBox()).y).toBe(place.y)
})
