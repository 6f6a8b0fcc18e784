// No printed row is this long, and the cut bounds the work of every pattern.
const MAX_ROW_LENGTH = 500

export function clipRows(lines: readonly string[]): string[] {
  return lines.map((line) => line.slice(0, MAX_ROW_LENGTH))
}

export function countLetters(text: string): number {
  return text.replace(/[^a-zà-öø-ÿ]/gi, '').length
}

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? []
}

/** Drops the bullets, leaders and stray marks around a name. */
export function tidyName(text: string): string {
  const spaced = splitWords(text.replace(/[*®™©|_~]/g, ' ')).join(' ')
  return /[\dA-Za-zÀ-ÿ](?:.*[\dA-Za-zÀ-ÿ)%"])?/.exec(spaced)?.[0] ?? ''
}

/** Matches any of the space-separated patterns as a whole word, in any case. */
export function anyWord(
  template: TemplateStringsArray,
  ...parts: string[]
): RegExp {
  const patterns = splitWords(String.raw(template, ...parts))
  return new RegExp(String.raw`\b(?:${patterns.join('|')})\b`, 'i')
}

/** The earliest of the items with the highest score. */
export function bestOf<Item>(
  items: readonly Item[],
  score: (item: Item) => number,
): Item | null {
  let best: { item: Item; points: number } | null = null
  for (const item of items) {
    const points = score(item)
    if (!best || points > best.points) best = { item, points }
  }
  return best ? best.item : null
}
