import fc from 'fast-check'

import { expectBooksToAgree } from '@/test/support/ledger-checks'
import { Ledger } from '@/test/support/ledger-model'
import { anyStep, MENU, STEPS, takeStep } from '@/test/support/ledger-steps'
import { openTill } from '@/test/support/ledger-till'

test('stock, payments and reports agree with a paper ledger after every step', async () => {
  const taken = []
  const stories = fc.array(anyStep, { maxLength: 90, size: 'max' })

  await fc.assert(
    fc.asyncProperty(stories, async (steps) => {
      const till = await openTill({ items: MENU })
      const books = { till, ledger: new Ledger(MENU) }
      for (const step of steps) {
        if (!(await takeStep(books, step))) continue
        taken.push(step.kind)
        await expectBooksToAgree(books)
      }
    }),
    { seed: 2027, numRuns: 25, unbiased: true },
  )

  const isRare = (kind) => taken.filter((other) => other === kind).length < 5
  expect(Object.keys(STEPS).filter(isRare)).toEqual([])
})
