import AxeBuilder from '@axe-core/playwright'

import { expect, test } from '@/test/e2e/support/test'
import * as tour from '@/test/e2e/support/tour'

const SETTLE_MS = 500

const DISPLAYS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
].flatMap((viewport) =>
  ['light', 'dark'].map((colorScheme) => ({ viewport, colorScheme })),
)

/** Text that runs off the side of the screen, other than in a row that scrolls. */
function textOffScreen() {
  const scrolls = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrolls(element.parentElement))
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect()
      return (left < 0 || right > innerWidth) && !scrolls(text)
    })
    .map((text) => text.textContent)
}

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
        expect.soft(await page.evaluate(textOffScreen), name).toEqual([])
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
      await tour.tourStartingOver(till, look)
    })
  })
}
