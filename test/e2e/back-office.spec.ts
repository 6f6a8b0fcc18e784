import JSZip from 'jszip'
import { readFile } from 'node:fs/promises'

import { CROISSANT, LATTE } from '@/test/e2e/screens/menu'
import { expect, test } from '@/test/e2e/support/test'

test.describe('in a new bakery', () => {
  test.beforeEach(async ({ till: { app, menu } }) => {
    await app.setUp()
    await menu.add(CROISSANT, LATTE)
  })

  test('acceptance 9: leaving Customer Menu needs the right PIN', async ({
    till: { app },
    page,
  }) => {
    await app.openMore('Customer Menu')
    await app.press('Open')
    await app.leaveCustomerMenu('9999')
    await expect(app.alert('Wrong PIN')).toBeVisible()

    await page.reload()
    await expect(app.part('menu-card')).toHaveCount(2)
    await expect(page.getByRole('tab')).toHaveCount(0)
    await app.leaveCustomerMenu('1234')
    await expect(app.heading('Register')).toBeVisible()
  })

  test('acceptance 11: waste is in the closed day’s summary', async ({
    till: { app, register },
    page,
  }) => {
    await register.sell(['Croissant', 'Latte'], '$20')
    await app.openMore('End of Day')
    await expect(app.section('Cash')).toContainText(/Expected cash.*\$8\.12/)
    await app.press('Log waste')
    await app.pickItem('Croissant')
    await app.type('Quantity', '2')
    await app.press('Log waste')
    await expect(app.section('Waste')).toContainText('2 × Croissant$1.60')
    await app.type('Prep notes', 'Feed the starter')
    await app.press('Close day')

    await expect(page.getByText('Waste cost$1.60')).toBeVisible()
    await app.back()
    await app.press('Past summaries')
    await expect(app.part('summary-row')).toHaveText([
      /Today1 sale · Waste \$1\.60\$8\.12/,
    ])

    await app.back()
    await app.back()
    await app.goTo('Register')
    await register.sell(['Latte'])
    await app.openMore('End of Day')
    await expect(app.alert('has changed since it was closed')).toBeVisible()
    await app.press('Close day again')
    await app.press('Replace')
    await expect(app.section('Prep notes')).toContainText('Feed the starter')
    await expect(page.getByText('Revenue$12.99').last()).toBeVisible()
  })

  test('a new rate and a new PIN take effect at once', async ({
    till: { app, register },
  }) => {
    await register.tap('Croissant')
    await app.openMore('Settings')
    await app.type('Sales tax rate', '10%')
    await app.press('Save changes')
    await app.press('Change PIN')
    await app.typePin('PIN', '1234')
    await app.press('Continue')
    await app.choosePin('246810')
    await app.press('Save PIN')
    await app.heading('Settings').waitFor()
    await app.back()
    await app.press('Lock now')

    await app.goTo('Reports')
    await app.unlock('1234')
    await expect(app.alert('4 tries left')).toBeVisible()
    await app.unlock('246810')
    await expect(app.part('report')).toContainText('Revenue$0.00')
    await expect(register.total()).toHaveText('$3.30')
  })

  test('a range that ends before it starts is explained', async ({
    till: { app },
    page,
  }) => {
    await app.goTo('Reports')
    await app.choose('Custom')
    await page.getByLabel('To', { exact: true }).fill('2020-01-01')
    await expect(app.alert('ends before it starts')).toBeVisible()
    await expect(app.part('report')).toHaveCount(0)
  })
})

test('the books are exported, backed up, erased and restored', async ({
  till: { app, register },
  page,
}) => {
  await app.openSample()
  await register.sell(['Croissant'])
  const last = Number(/#(\d+)/.exec(await register.done().innerText())[1])
  await app.openMore('Settings')
  await app.unlock()

  const zip = await JSZip.loadAsync(
    await readFile(await app.download(/^Export/)),
  )
  expect(await zip.file('sale-lines.csv').async('string')).toContain(
    `\r\n${last},completed,Croissant,1,3.00,3.00,Yes,0.80\r\n`,
  )
  const backup = await readFile(await app.download(/^Back up/))
  await expect(app.button(/^Back up/)).toContainText('Last made')

  await page.reload()
  await app.goTo('Menu')
  await app.press('Forgot the PIN?')
  await app.type('Type ERASE to confirm', 'erase ')
  await app.press('Erase')

  const file = (buffer) => ({
    name: 'backup.db',
    mimeType: 'application/octet-stream',
    buffer,
  })
  await app.upload('Restore a backup', file(backup.subarray(0, 50_000)))
  await expect(app.alert('cut off')).toBeVisible()
  await app.upload('Restore a backup', file(backup))
  await app.choosePin('5555')
  await app.press('Restore')

  await register.sell(['Croissant'])
  await expect(register.done()).toContainText(`Sale #${last + 1}`)
  await expect(register.tile('Croissant').locator('img')).toHaveJSProperty(
    'naturalWidth',
    272,
  )
})
