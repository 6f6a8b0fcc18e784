import fc from 'fast-check'
import JSZip from 'jszip'
import { readFile } from 'node:fs/promises'
import Papa from 'papaparse'

import { CROISSANT } from '@/test/e2e/screens/menu'
import { expect, test } from '@/test/e2e/support/test'

const SALES = 200
const STOCK = 1000

/** For each sale: after which tap, if any, the app is killed, and how soon. */
const PLANS = fc.sample(
  fc.noBias(
    fc.record({
      qty: fc.integer({ min: 1, max: 2 }),
      killAfter: fc.constantFrom(
        'tile',
        'charge',
        'complete',
        'complete',
        ...Array(16).fill(null),
      ),
      delayMs: fc.nat(40),
    }),
  ),
  { seed: 7, numRuns: SALES },
)

test('200 quick sales with reloads lose nothing and repeat nothing', async ({
  till: { app, menu, register },
  page,
}) => {
  test.setTimeout(900_000)
  await app.setUp()
  await menu.add({ ...CROISSANT, 'Stock count': String(STOCK) })
  const unitsInCart = async () =>
    parseInt(await app.button(/^\d+ items?$/).innerText())

  async function ring({ qty, killAfter, delayMs }) {
    const steps = {
      async tile() {
        for (let had = await unitsInCart(); had < qty; had++)
          await register.tap('Croissant')
      },
      charge: () => app.press('Charge'),
      method: () => app.choose('Card'),
      complete: () => app.press('Complete'),
    }
    for (const [name, step] of Object.entries(steps)) {
      await step()
      if (name !== killAfter) continue
      await page.waitForTimeout(delayMs)
      await page.reload()
      // An empty cart is how the cashier knows that the sale went through.
      const wasSaved = name === 'complete' && (await unitsInCart()) === 0
      return wasSaved ? null : ring({ qty })
    }
    return Number(/#(\d+)/.exec(await register.done().innerText())[1])
  }

  for (const [index, plan] of PLANS.entries()) {
    await register.tap('Croissant')
    expect([null, index + 1]).toContain(await ring(plan))
  }

  await page.reload()
  await app.openMore('Settings')
  await app.unlock()
  const zip = await JSZip.loadAsync(
    await readFile(await app.download(/^Export/)),
  )
  const rowsOf = async (file) =>
    Papa.parse(await zip.file(file).async('string'), {
      header: true,
      dynamicTyping: true,
      skipEmptyLines: true,
    }).data

  expect(await rowsOf('sale-lines.csv')).toMatchObject(
    PLANS.map(({ qty }, index) => ({ Sale: index + 1, Quantity: qty })),
  )
  const sold = PLANS.reduce((sum, { qty }) => sum + qty, 0)
  expect(await rowsOf('items.csv')).toMatchObject([{ Stock: STOCK - sold }])
  expect(await rowsOf('payments.csv')).toHaveLength(SALES)
})
