import type { Database } from '@/repositories/database'

// A draft is unfinished work that has to outlive the app being killed.

export const getDraft = <Content>(db: Database, name: string) =>
  db.read(async (sql) => {
    const row = await sql.first<{ content: string }>(
      'SELECT content FROM drafts WHERE name = ?',
      name,
    )
    return row && (JSON.parse(row.content) as Content | null)
  })

export const saveDraft = (db: Database, name: string, content: object | null) =>
  db.write((tx) =>
    tx.run('REPLACE INTO drafts VALUES (?, ?)', name, JSON.stringify(content)),
  )
