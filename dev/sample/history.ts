import { SCALES, type SampleSize, type Scale } from '@/dev/sample/bakery'
import { hourOn, tradingDays } from '@/dev/sample/calendar'
import { closeBooks } from '@/dev/sample/closing'
import { SAMPLE_CATEGORIES, sampleMenu } from '@/dev/sample/menu'
import { MENU_CHANGES } from '@/dev/sample/menu-changes'
import { orderScenes } from '@/dev/sample/order-scenes'
import { pastOrders } from '@/dev/sample/past-orders'
import { purchaseOn } from '@/dev/sample/purchases'
import { openOrders, RECENT_ORDERS } from '@/dev/sample/recent-orders'
import { REVISIONS } from '@/dev/sample/revisions'
import { sellUntil } from '@/dev/sample/sales'
import { scenesOn } from '@/dev/sample/scene'
import { countMorningBake, logEveningWaste } from '@/dev/sample/stock'
import { fillShelf, planVisits } from '@/dev/sample/visits'
import { saveCategory } from '@/repositories/category.repository'
import type { Database } from '@/repositories/database'
import { createItems } from '@/repositories/item.repository'
import { savePurchase } from '@/repositories/purchase.repository'
import type { Sql } from '@/repositories/sql'

interface Books {
  sql: Sql
  /** The same connection as repositories take it, with its clock at a time. */
  asOf: (at: number) => Database
}

async function writeMenu(db: Database, size: SampleSize) {
  const menu = sampleMenu(size)
  for (const category of SAMPLE_CATEGORIES) await saveCategory(db, category)
  await createItems(
    db,
    menu.map(({ item }) => item),
  )
  await db.write(async (tx) => {
    await tx.insert(
      'popularity',
      ...menu.map(({ item, popularity }) => ({
        itemId: item.id,
        slots: popularity,
      })),
    )
    await fillShelf(tx)
  })
}

const allScenes = (scale: Scale, now: number) => [
  ...MENU_CHANGES,
  ...REVISIONS,
  pastOrders(scale.pastOrders),
  ...[...RECENT_ORDERS, ...openOrders(scale.openOrders)].flatMap(
    (story, serial) => orderScenes(story, serial, now),
  ),
]

/**
 * Lives through the days in order, which is what keeps numbers and stock as
 * the app itself would have left them.
 */
export async function writeHistory(
  { sql, asOf }: Books,
  size: SampleSize,
  now: number,
) {
  const scale = SCALES[size]
  const days = tradingDays(scale, now)
  const scenes = allScenes(scale, now)
  await writeMenu(asOf(hourOn(now, -scale.days, 12)), size)

  for (const day of days) {
    const purchase = purchaseOn(day, scale)
    if (purchase) await savePurchase(asOf(day.opensAt), purchase)

    await planVisits(sql, day)
    await countMorningBake(sql, day)
    for (const { at, play } of scenesOn(day, scenes)) {
      await sellUntil(sql, at)
      await play(asOf(at))
    }
    await sellUntil(sql, day.sellsUntil)
    if (day.daysAgo > 0) await logEveningWaste(sql, day)
  }

  // Only now, since past orders move deposits to days before their sales.
  for (const day of days.slice(0, -1)) await closeBooks(sql, day)
}
