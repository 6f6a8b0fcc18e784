import { anyWord, bestOf, splitWords } from '@/rules/scan/text'

interface Sighting {
  date: string
  score: number
}

type DateParts = [year: string, month: string, day: string]

interface Spelling {
  pattern: RegExp
  /** The ways to read the pattern's three parts, likeliest first. */
  read: (first: string, second: string, third: string) => DateParts[]
}

const MONTHS = splitWords(`january february march april may june july august
  september october november december`)
const EARLIEST_YEAR = 1990
const LATEST_YEAR = 2059

const MONTH = `(${[...MONTHS, 'sept', ...MONTHS.map((name) => name.slice(0, 3))].join('|')})`
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`
// A time may be run into the year, but an hour is never the year itself.
const YEAR = String.raw`((?:19|20)\d\d(?!:)|\d\d)(?=\d\d?:\d\d|[^\d:]|$)(?![,./]\d)`
const CLOCK = String.raw`(?:\d\d?:\d\d:\d\d (?:[a-z]{2,3} )?)`
const NOT_A_PRICE = String.raw`(?!\d+\.\d\d(?!\d))`
const GAP = "[ .,'’/-]"

const SPELLINGS: Spelling[] = [
  {
    pattern: spelled(String.raw`(?<!\d)(\d{4})[-/.](\d\d?)[-/.](\d\d?)`),
    read: (year, month, day) => [[year, month, day]],
  },
  ...[' ?/ ?', '-', '\\.'].map((mark): Spelling => ({
    pattern: spelled(
      String.raw`(?<!\d|\d[-/.])(\d\d?)${mark}(\d\d?)${mark}${YEAR}(?!-\d)`,
    ),
    read: monthFirst,
  })),
  {
    pattern: spelled(
      String.raw`(?<![\d:])${DAY}${GAP}{0,2}${MONTH}${GAP}{0,3}${YEAR}(?![,'’] ?\d\d(?!:)| \d{4}\b)`,
    ),
    read: (day, month, year) => [[year, month, day]],
  },
  {
    pattern: spelled(
      `${MONTH}${GAP}{0,2}${NOT_A_PRICE}${DAY}${GAP}{1,3}${CLOCK}?${YEAR}`,
    ),
    read: (month, day, year) => [[year, month, day]],
  },
]

// The last resort, for a date that has run into the numbers around it.
const RUN_TOGETHER: Spelling = {
  pattern: spelled(String.raw`([01]?\d)/(\d\d)/(20\d\d|\d\d(?!\d\d?\b))`),
  read: monthFirst,
}

const TIME = /\d:\d\d/
const DATE_CAPTION = /date/i
const DEADLINE = anyWord`exp(?:ires?|iry|iration)? valid until through before
  after due ends (?:returns?|enter|use|sell|best|redeem).by`
const CAPTION_REACH = 24

/** The day of the purchase as YYYY-MM-DD. An ambiguous one is month first. */
export function findDate(lines: string[]): string | null {
  const mended = lines.map(mendDigits)
  return (
    likeliestDate(mended, SPELLINGS) ?? likeliestDate(mended, [RUN_TOGETHER])
  )
}

function likeliestDate(lines: string[], spellings: Spelling[]): string | null {
  const sightings = lines.flatMap((line) => findSightings(line, spellings))
  const counts = new Map<string, number>()
  for (const { date } of sightings)
    counts.set(date, (counts.get(date) ?? 0) + 1)
  const best = bestOf(
    sightings,
    ({ date, score }) => score + (counts.get(date) === 1 ? 0 : 1),
  )
  return best?.date ?? null
}

function findSightings(text: string, spellings: Spelling[]): Sighting[] {
  return spellings.flatMap(({ pattern, read }) =>
    [...text.matchAll(pattern)].flatMap((match) => {
      const [, first = '', second = '', third = ''] = match
      const date = read(first, second, third).map(toIsoDate).find(Boolean)
      const caption = captionBefore(text, match.index)
      if (!date || DEADLINE.test(caption)) return []
      return {
        date,
        score: Number(TIME.test(text)) + Number(DATE_CAPTION.test(caption)),
      }
    }),
  )
}

function monthFirst(first: string, second: string, year: string): DateParts[] {
  return [
    [year, first, second],
    [year, second, first],
  ]
}

function captionBefore(text: string, index: number): string {
  const before = text.slice(Math.max(0, index - CAPTION_REACH), index)
  return before.split(/\d/).at(-1) ?? ''
}

function mendDigits(text: string): string {
  return text
    .replace(/\b[\dOIl]{1,2}\/[\dOIl]{1,2}\/[\dOIl]{2,4}\b/g, (date) =>
      date.replace(/O/g, '0').replace(/[Il]/g, '1'),
    )
    .replace(/0ct/gi, 'Oct')
}

function toIsoDate([yearText, monthText, dayText]: DateParts): string | null {
  const year = fullYear(Number(yearText))
  const month =
    MONTHS.findIndex((name) => name.startsWith(monthText.toLowerCase())) + 1 ||
    Number(monthText)
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)))
  // A day or a month out of range rolls over into another month.
  const exists = date.getUTCMonth() === month - 1
  return exists && year >= EARLIEST_YEAR && year <= LATEST_YEAR
    ? date.toISOString().slice(0, 10)
    : null
}

function fullYear(year: number): number {
  if (year >= 100) return year
  return year + (1900 + year >= EARLIEST_YEAR ? 1900 : 2000)
}

function spelled(pattern: string): RegExp {
  return new RegExp(pattern, 'gi')
}
