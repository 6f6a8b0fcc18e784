import { CROISSANT } from '@/test/e2e/screens/menu'
import { expect, test } from '@/test/e2e/support/test'

test.beforeEach(async ({ till: { app, menu } }) => {
  await app.setUp()
  await menu.add(CROISSANT, { Name: 'Pie', Price: '28' })
  await app.goTo('More')
  await app.press('Lock now')
})

test('acceptance 7: an order moves one step, even on a double tap', async ({
  till: { app, orders },
}) => {
  await orders.bookCake('Robin Doe')
  await expect(app.button(/^Complete/)).toHaveCount(0)
  await app.back()
  await orders.bookCake('Casey Doe')
  await app.back()

  const confirm = orders
    .card('Robin Doe')
    .getByRole('button', { name: 'Confirm', exact: true })
  await app.doubleTap(confirm)

  await expect(orders.card('Robin Doe')).toContainText('Mark ready')
  await orders.open('Casey Doe')
  await app.back()
  await expect(app.heading('Pending · 1')).toBeVisible()
  await expect(app.heading('Confirmed · 1')).toBeVisible()
})

test('an order goes from a deposit to its sale, and moves stock once', async ({
  till: { app, menu, orders, register },
}) => {
  await orders.bookCake('Robin Doe')
  await expect(orders.money()).toContainText('Balance due$46.60')
  await app.press('Edit order')
  await orders.addItem('Croissant')
  await orders.save()
  await orders.makeReady()
  await app.press('Text that it’s ready')
  await expect(app.dialog()).toContainText(
    /ready for pickup.*Balance due: \$49\.85/s,
  )
  await app.press('Close composer')

  await app.press('Complete')
  await app.choose('$50')
  await app.press('Complete')
  await expect(register.done()).toContainText(
    /Sale #1 · \$89\.85.*Change due\$0\.15/,
  )

  await app.goTo('Pre-orders')
  await app.choose('Past')
  await orders.open('Robin Doe')
  await app.press('Sale #1')
  await app.unlock()
  await expect(app.section('Payments')).toContainText(
    /Deposit · Cash.*\$40\.00Paid · Cash.*\$49\.85/,
  )
  await app.back()
  await app.back()
  await menu.open('Croissant')
  await expect(app.field('Stock count')).toHaveValue('9')
})

test('a prepaid order that shrinks gives money back, and needs no payment', async ({
  till: { app, orders, register },
}) => {
  await orders.start('Sam Doe')
  await orders.addItem('Pie')
  await app.press('One more Pie')
  await orders.save()
  await app.press('Add a payment')
  await app.press('In full')
  await app.choose('Card')
  await app.press('Record')
  await expect(orders.money()).toContainText(/\$60\.62Paid in full/)

  await app.press('Edit order')
  await app.press('One less Pie')
  await expect(app.section('Payment')).toContainText('Give back · Card$30.31')
  await app.press('Save order')
  await app.press('Give back and save')
  await expect(orders.money()).toContainText('−$30.31')

  await orders.makeReady()
  await app.press('Complete')
  await app.heading('Checkout').waitFor()
  await app.press('Complete')
  await expect(register.done()).toContainText('Sale #1 · $30.31 · Card')
})

test('a pickup, abandoned or finished, leaves the walk-in cart alone', async ({
  till: { app, orders, register },
}) => {
  await app.goTo('Register')
  await register.tap('Croissant')
  await orders.bookCake('Robin Doe')
  await orders.makeReady()
  await app.press('Complete')
  await app.choose('Card')
  await app.back()
  await app.back()

  await expect(app.heading('Ready · 1')).toBeVisible()
  await app.goTo('Register')
  await expect(register.total()).toHaveText('$3.25')

  await app.goTo('Pre-orders')
  await app.press('Complete')
  await app.choose('Card')
  await app.press('Complete')
  await app.press('Back to the open cart')
  await expect(register.total()).toHaveText('$3.25')
})

test('a kept deposit shows in Reports, outside revenue', async ({
  till: { app, orders },
}) => {
  await orders.bookCake('Robin Doe')
  await app.press('Cancel order')
  await app.choose('Keep it')
  await app.press('Cancel order')
  await expect(orders.money()).toContainText('Deposit kept$40.00')
  await app.press('Order again')
  await orders.save()
  await expect(app.heading('Pre-order #2')).toBeVisible()

  await app.back()
  await app.back()
  await app.goTo('Reports')
  await app.unlock()
  await expect(app.part('report')).toContainText(
    /Revenue\$0\.00.*outside revenue\$40\.00/,
  )
})

test('the form suggests a customer, flags a past pickup and refuses bad input', async ({
  till: { app, orders },
  page,
}) => {
  await orders.bookCake('Robin Doe')
  await app.back()
  await app.press('Bake list')
  await app.press('Next day')
  await expect(app.section('Custom orders and notes')).toContainText(
    /1 × Lemon layer cake.*No nuts/,
  )
  await app.back()

  await orders.start('rob')
  await app.press(/^Robin Doe/)
  await expect(app.field('Phone (optional)')).toHaveValue('(212) 555-0147')
  await page.getByLabel('Pickup date and time').fill('2020-01-01T09:00')
  await expect(app.alert('will show as overdue')).toBeVisible()
  await app.press('Save order')
  await expect(app.alert('at least one item').last()).toBeInViewport()
  await orders.addItem('Croissant')
  await app.type('Deposit (optional)', '3.26')
  await app.press('Save order')
  await expect(app.alert('more than $3.25')).toBeVisible()

  await app.type('Deposit (optional)', '')
  await orders.save()
  await app.back()
  await app.choose('Today · 1')
  await expect(orders.cards()).toHaveText([/Overdue/])
  await expect(app.tab('Pre-orders')).toHaveAccessibleName(
    /1 due today or overdue/,
  )
})

test('a mistyped deposit is undone, and leaves the drawer right', async ({
  till: { app, orders },
}) => {
  await orders.bookCake('Robin Doe')
  await app.press('Undo the last payment')
  await app.press('Undo payment')
  await expect(orders.money()).toContainText(
    /Record corrected.*Balance due\$86\.60/,
  )

  await app.back()
  await app.openMore('End of Day')
  await app.unlock()
  await expect(app.section('Cash')).toContainText(
    'Cash sales$0.00Deposits taken$0.00Given back$0.00',
  )
})
