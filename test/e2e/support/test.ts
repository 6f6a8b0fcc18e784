import { test as base, expect } from '@playwright/test'

import { screensOf } from '@/test/e2e/screens'

/** Every test fails on a console error, or a request to any other server. */
export const test = base.extend({
  till: async ({ page, baseURL }, provide) => {
    const faults = []
    page.on('pageerror', (error) => {
      faults.push(error.stack)
      void page.close()
    })
    page.on('console', (message) => {
      if (message.type() === 'error') faults.push(message.text())
    })
    page.context().on('request', (request) => {
      const { origin, protocol } = new URL(request.url())
      if (origin !== baseURL && protocol !== 'data:') faults.push(request.url())
    })

    await provide(screensOf(page))
    expect(faults).toEqual([])
  },
})

export { expect }
