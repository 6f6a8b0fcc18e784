/** Every row of every table. */
export const dumpTables = (db) =>
  db.read(async (sql) => {
    const tables = await sql.all(
      `SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`,
    )
    const dump = {}
    for (const { name } of tables) {
      dump[name] = await sql.all(`SELECT * FROM ${name}`)
    }
    return dump
  })

/**
 * Fails each statement of a write in turn, and expects the database unchanged
 * each time. Returns the result of the last attempt, in which none fails.
 */
export async function expectAllOrNothing({ db, databases }, write) {
  const before = await dumpTables(db)
  for (let failing = 1; ; failing++) {
    let seen = 0
    databases.beforeStatement = () => {
      if (++seen === failing) throw new Error('disk I/O error')
    }
    const [attempt] = await Promise.allSettled([write()])
    databases.beforeStatement = () => {}

    if (seen < failing) {
      expect(attempt).toMatchObject({ status: 'fulfilled' })
      expect(await dumpTables(db)).not.toEqual(before)
      return attempt.value
    }
    expect(attempt.reason?.message).toBe('disk I/O error')
    expect(await dumpTables(db)).toEqual(before)
  }
}
