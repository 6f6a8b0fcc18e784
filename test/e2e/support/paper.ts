/** A photo of printed rows. A row is its text, or its left and right halves. */
export async function photographPaper(browser, rows) {
  const page = await browser.newPage({ viewport: { width: 900, height: 200 } })
  const printed = rows.map((row) =>
    Array.isArray(row)
      ? `<p style="display: flex; justify-content: space-between"><span>${row[0]}</span><span>${row[1]}</span></p>`
      : `<p style="text-align: center">${row}</p>`,
  )
  await page.setContent(
    `<body style="background: white; margin: 60px; font: 32px sans-serif; rotate: 0.6deg">${printed.join('')}`,
  )
  const buffer = await page.screenshot({ fullPage: true })
  await page.close()
  return { name: 'paper.png', mimeType: 'image/png', buffer }
}

export const RECEIPT = [
  'MILLSTONE SUPPLY',
  '410 Grain Street',
  '03/14/2026 09:12',
  ['BREAD FLOUR', '24.50'],
  ['BUTTER', '38.25'],
  ['SUBTOTAL', '62.75'],
  ['TAX', '1.50'],
  ['TOTAL', '64.25'],
  ['CASH', '70.00'],
  ['CHANGE', '5.75'],
]

export const PRICE_BOARD = [
  'FRESH TODAY',
  ['Croissant', '$3.00'],
  ['Walnut Loaf', '$8.50'],
  ['Plum Galette', '$5.25'],
  ['Honey Cake', '$6.00'],
]
