export const sumBy = <T>(list: readonly T[], valueOf: (entry: T) => number) =>
  list.reduce((sum, entry) => sum + valueOf(entry), 0)
