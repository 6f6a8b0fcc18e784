import {
  deleteCategory,
  listCategories,
  reorderCategories,
  saveCategory,
} from '@/repositories/category.repository'
import { listItems, updateItem } from '@/repositories/item.repository'
import { getSaleRecord } from '@/repositories/revision.repository'
import { croissant } from '@/test/support/bakery'
import { expectRefusal, openTill } from '@/test/support/ledger-till'

let till
const save = (id, name) => saveCategory(till.db, { id, name })
const names = async () =>
  (await listCategories(till.db)).map(({ name }) => name)

beforeEach(async () => {
  till = await openTill({ items: [croissant] })
  await save('eclairs', 'Éclairs')
  await save('breads', 'Breads')
})

test('a name that differs only in case and spaces is a duplicate', async () => {
  await expectRefusal(save('new', ' éclairs '), 'categoryExists')
  await expectRefusal(save('breads', ' éclairs '), 'categoryExists')
  expect(await names()).toEqual(['Éclairs', 'Breads'])
})

test('a category can be respelled', async () => {
  await save('eclairs', 'ÉCLAIRS')
  expect(await names()).toEqual(['ÉCLAIRS', 'Breads'])
})

test('a renamed category keeps its place and frees its name', async () => {
  await save('eclairs', 'Pastries')
  await save('new', 'Éclairs')
  expect(await names()).toEqual(['Pastries', 'Breads', 'Éclairs'])
})

test('categories can be reordered, and a new one still comes last', async () => {
  await reorderCategories(till.db, ['breads', 'eclairs'])
  await save('new', 'Cakes')
  expect(await names()).toEqual(['Breads', 'Éclairs', 'Cakes'])
})

test('a deleted category’s items still sell, and old sales open', async () => {
  const { db, sell } = till
  await updateItem(db, { id: croissant.id, categoryId: 'breads' })
  const { sale } = await sell([[croissant, 1]])
  await deleteCategory(db, 'breads')
  await sell([[croissant, 1]])

  expect(await names()).toEqual(['Éclairs'])
  expect(await listItems(db)).toEqual([
    { ...croissant, categoryId: null, stockCount: 8 },
  ])
  expect((await getSaleRecord(db, 1)).sale).toEqual(sale)
})
