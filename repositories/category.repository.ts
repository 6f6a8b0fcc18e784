import type { Database } from '@/repositories/database'
import { Refusal } from '@/rules/refusal'
import type { Category } from '@/types/menu.type'
import { searchKey } from '@/utils/text'

export const listCategories = (db: Database) =>
  db.read((sql) =>
    sql.all<Category>('SELECT id, name FROM categories ORDER BY sortOrder'),
  )

/** Adds a category at the end, or renames the one with this id. */
export const saveCategory = (db: Database, { id, name }: Category) =>
  db.write(async (tx) => {
    const nameKey = searchKey(name)
    const namesake = await tx.first(
      'SELECT id FROM categories WHERE nameKey = ? AND id <> ?',
      nameKey,
      id,
    )
    if (namesake) throw new Refusal('categoryExists')
    await tx.run(
      `INSERT INTO categories (id, name, nameKey, sortOrder)
       VALUES (?, ?, ?, (SELECT coalesce(max(sortOrder), 0) + 1 FROM categories))
       ON CONFLICT (id)
       DO UPDATE SET name = excluded.name, nameKey = excluded.nameKey`,
      id,
      name,
      nameKey,
    )
  })

export const reorderCategories = (db: Database, ids: string[]) =>
  db.write(async (tx) => {
    for (const [sortOrder, id] of ids.entries()) {
      await tx.update('categories', { id }, { sortOrder })
    }
  })

/** Its items stay on sale, with no category. */
export const deleteCategory = (db: Database, id: string) =>
  db.write((tx) => tx.run('DELETE FROM categories WHERE id = ?', id))
