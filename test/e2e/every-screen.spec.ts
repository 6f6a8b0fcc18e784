import AxeBuilder from '@axe-core/playwright'

import { expect, test } from '@/test/e2e/support/test'
import * as tour from '@/test/e2e/support/tour'

const SETTLE_MS = 500

const DISPLAYS = [
  { viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
  { viewport: { width: 390, height: 844 }, colorScheme: 'light' },
  { viewport: { width: 1024, height: 768 }, colorScheme: 'light' },
]

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('[data-sonner-toaster]')
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
}

for (const display of DISPLAYS) {
  const { viewport, colorScheme } = display

  test.describe(`${viewport.width} wide, ${colorScheme}`, () => {
    test.use(display)

    // It leaves a picture of each screen in test-results.
    test('every screen fits and passes axe', async ({
      till,
      page,
      browser,
    }) => {
      test.setTimeout(900_000)
      let seen = 0
      async function look(name) {
        await page.waitForTimeout(SETTLE_MS)
        const file = `${String(++seen).padStart(2, '0')} ${name}.png`
        await page.screenshot({ path: test.info().outputPath(file) })
        expect.soft(await seriousFaults(page), name).toEqual([])
        const width = await page.evaluate(() => document.body.scrollWidth)
        expect.soft(width, name).toBe(viewport.width)
      }

      await page.goto('/')
      await till.app.field('Business name').waitFor()
      await look('first run')
      await till.app.setUp()
      await look('empty register')

      await till.app.openSample()
      await tour.tourSelling(till, look)
      await tour.tourOrders(till, look)
      await tour.tourTransactions(till, look)
      await tour.tourMenu(till, look, browser)
      await tour.tourBackOffice(till, look, browser)
    })
  })
}
