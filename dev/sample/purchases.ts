import { SCALES, type Scale } from '@/dev/sample/bakery'
import type { TradingDay } from '@/dev/sample/calendar'
import { sampleId } from '@/dev/sample/ids'
import type { Purchase } from '@/types/purchase.type'
import { sumBy } from '@/utils/sum-by'

interface Supplier extends Pick<Purchase, 'vendor' | 'category'> {
  /** Sunday is 0, and no two suppliers share a day. */
  weekday: number
  goods: [description: string, unitCents: number][]
}

const SUPPLIERS: Supplier[] = [
  {
    vendor: 'Stonebridge Flour Mill',
    category: 'ingredients',
    weekday: 1,
    goods: [
      ['Bread flour, 50 lb', 3250],
      ['Pastry flour, 50 lb', 3475],
      ['Cane sugar, 25 lb', 2190],
    ],
  },
  {
    vendor: 'Clover Hollow Dairy',
    category: 'ingredients',
    weekday: 2,
    goods: [
      ['Unsalted butter, 18 lb', 7840],
      ['Whole milk, 4 gal', 1796],
      ['Large eggs, 15 dozen', 4425],
    ],
  },
  {
    vendor: 'Boxwood Paper Supply',
    category: 'packaging',
    weekday: 3,
    goods: [
      ['Pastry boxes, 50', 2450],
      ['Cups and lids, 100', 1899],
      ['Bread bags, 100', 975],
    ],
  },
  {
    vendor: 'Elm Street Hardware',
    category: 'other',
    weekday: 4,
    goods: [
      ['Sanitizer, 1 gal', 1249],
      ['Gloves, 100', 899],
    ],
  },
  {
    vendor: 'Harbor Wholesale Market',
    category: 'ingredients',
    weekday: 5,
    goods: [
      ['Coffee beans, 5 lb', 5400],
      ['Dark chocolate, 5 lb', 3865],
      ['Berries, flat', 2750],
    ],
  },
]

/** What was bought on a day, in amounts that suit the bakery's trade. */
export function purchaseOn(day: TradingDay, scale: Scale): Purchase | null {
  const supplier = SUPPLIERS.find(({ weekday }) => weekday === day.weekday)
  if (!supplier) return null

  const lot = Math.round(scale.salesPerDay / SCALES.weeks.salesPerDay)
  const lines = supplier.goods.map(([description, unitCents], index) => {
    const qty = lot * (1 + ((day.serial + index) % 3))
    return {
      description: `${qty} × ${description}`,
      amountCents: qty * unitCents,
    }
  })
  return {
    id: sampleId('purchase', day.serial),
    vendor: supplier.vendor,
    category: supplier.category,
    purchasedOn: day.key,
    totalCents: sumBy(lines, (line) => line.amountCents),
    photoName: null,
    ocrText: null,
    lines,
  }
}
