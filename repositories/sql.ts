import type { SqlConnection, SqlValue } from '@/ports/database.port'

type Param = SqlValue | boolean
type Columns<Row> = { [Name in keyof Row]: Param }

/** A type as SQLite returns it: booleans are 0 or 1. */
export type Stored<Row> = {
  [Name in keyof Row]: Row[Name] extends boolean ? number : Row[Name]
}

const bind = (params: Param[]) =>
  params.map((param) => (typeof param === 'boolean' ? Number(param) : param))

/** Statements on a connection. Tables and columns are never users' text. */
export function createSql(connection: SqlConnection) {
  const run = (sql: string, ...params: Param[]) =>
    connection.run(sql, bind(params))

  const all = <Row>(sql: string, ...params: Param[]) =>
    connection.all<Row>(sql, bind(params))

  const first = async <Row>(sql: string, ...params: Param[]) =>
    (await all<Row>(sql, ...params))[0] ?? null

  /** For a query that always has a row. */
  async function one<Row>(sql: string, ...params: Param[]) {
    const row = await first<Row>(sql, ...params)
    if (row === null) throw new Error(`No row for: ${sql}`)
    return row
  }

  /** For a query that builds its nested answer as one column, named json. */
  const json = async <Value>(sql: string, ...params: Param[]) =>
    JSON.parse((await one<{ json: string }>(sql, ...params)).json) as Value

  async function insert<Row extends Columns<Row>>(
    table: string,
    ...rows: Row[]
  ) {
    if (!rows[0]) return
    const names = Object.keys(rows[0]) as (keyof Row)[]
    const slots = `(${names.map(() => '?').join()})`
    await run(
      `INSERT INTO ${table} (${names.join()}) VALUES ${rows.map(() => slots).join()}`,
      ...rows.flatMap((row) => names.map((name): Param => row[name])),
    )
  }

  function update<Row extends Columns<Row>>(
    table: string,
    where: Record<string, Param>,
    changes: Row,
  ) {
    const pairs = (columns: object) =>
      Object.keys(columns).map((name) => `${name} = ?`)
    return run(
      `UPDATE ${table} SET ${pairs(changes).join()} WHERE ${pairs(where).join(' AND ')}`,
      ...Object.values<Param>(changes),
      ...Object.values(where),
    )
  }

  const exec = (script: string) => connection.exec(script)

  return { run, all, first, one, json, insert, update, exec }
}

export type Sql = ReturnType<typeof createSql>
