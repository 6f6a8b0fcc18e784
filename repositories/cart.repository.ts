import type { Database } from '@/repositories/database'
import { getDraft, saveDraft } from '@/repositories/draft.repository'
import { findSaleNumber } from '@/repositories/sale.repository'
import type { Cart } from '@/types/cart.type'

export const saveCarts = (db: Database, carts: Cart[]) =>
  saveDraft(db, 'carts', carts)

/** The saved carts, less any that was paid just before the app was killed. */
export async function listUnpaidCarts(db: Database) {
  const unpaid: Cart[] = []
  for (const cart of (await getDraft<Cart[]>(db, 'carts')) ?? []) {
    const saleNumber = await db.read((sql) => findSaleNumber(sql, cart.id))
    if (saleNumber === null) unpaid.push(cart)
  }
  return unpaid
}
