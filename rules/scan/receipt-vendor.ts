import { findAmounts } from '@/rules/scan/amounts'
import { anyWord, bestOf, splitWords } from '@/rules/scan/text'
import {
  isAddress,
  isContactRow,
  looksMisread,
  readName,
} from '@/rules/scan/vendor-names'

interface Candidate {
  name: string
  row: number
  /** What its place on the receipt is worth. */
  standing: number
}

const HEADER_ROWS = 12
const MAX_CANDIDATES = 20

const POINTS = {
  byPlaceInHeader: [0, -1.25, -1.5, -1.75],
  lowInHeader: -2,
  belowAddress: -2.5,
  greetedInHeader: 2,
  greetedInFooter: -0.5,
  website: -2.5,
  repeated: 2,
  trade: 1,
  misread: -3,
  slogan: -2,
  tooDoubtful: -4,
}

const GREETING =
  /(?:welcome ?to|(?:shopping|dining|eating|stopping)\s?at|for ?(?:choosing|visiting)|for shopping(?= (?!at|with)))\b[ ,]*\n?(.*)/i
// One with a path is more often a survey or a social page than the shop's own.
const WEBSITE = /(?<![@\w-])([a-z][a-z-]{3,})\.com\b(?! ?\/)/i
const TRADE = anyWord`inc llc ltd co corp company market supermarket mart foods?
  grocery wholesale supply farms? dairy mills? bakery cafe coffee restaurant
  grill bar kitchen deli diner bistro pizza shop pharmacy`
const SLOGAN = /[a-z]{4}[.,] \w+ \w|(?: [a-z]+){3}/

/** The seller's name: near the top, above the address, and often repeated. */
export function findVendor(lines: string[]): string | null {
  // A town or a street may share the name of a mall or a branch.
  const mentions = lines.map((line) => (isAddress(line) ? '' : squash(line)))
  const scored = [
    ...fromHeader(lines),
    ...fromGreetings(lines),
    ...fromWebsites(lines),
  ]
    .slice(0, MAX_CANDIDATES)
    .map((candidate) => ({
      name: candidate.name,
      points: score(candidate, mentions),
    }))
    .filter(({ points }) => points > POINTS.tooDoubtful)
  return bestOf(scored, ({ points }) => points)?.name ?? null
}

function score({ name, row, standing }: Candidate, mentions: string[]): number {
  const key = squash(name)
  const isRepeated =
    key.length > 3 &&
    mentions.some((text, at) => at !== row && text.includes(key))
  return (
    standing +
    (isRepeated ? POINTS.repeated : 0) +
    (TRADE.test(name) && splitWords(name).length > 1 ? POINTS.trade : 0) +
    (looksMisread(name) ? POINTS.misread : 0) +
    (SLOGAN.test(name) ? POINTS.slogan : 0)
  )
}

function fromHeader(lines: string[]): Candidate[] {
  const candidates: Candidate[] = []
  let isBelowAddress = false
  for (const [row, line] of lines.slice(0, HEADER_ROWS).entries()) {
    if (findAmounts(line).length > 0) break
    const name = readName(line)
    if (name) {
      const place =
        POINTS.byPlaceInHeader[candidates.length] ?? POINTS.lowInHeader
      const standing = place + (isBelowAddress ? POINTS.belowAddress : 0)
      candidates.push({ name, row, standing })
    }
    isBelowAddress ||= isContactRow(line)
  }
  return candidates
}

function fromGreetings(lines: string[]): Candidate[] {
  return lines.flatMap((line, row) => {
    // The name may have wrapped onto the next row.
    const match = GREETING.exec(`${line}\n${lines[row + 1] ?? ''}`)
    if (!match || match.index > line.length) return []
    const name = readName(match[1] ?? '')
    if (!name) return []
    return {
      name,
      row: match[0].includes('\n') ? row + 1 : row,
      standing:
        row < HEADER_ROWS / 2 ? POINTS.greetedInHeader : POINTS.greetedInFooter,
    }
  })
}

function fromWebsites(lines: string[]): Candidate[] {
  return lines.flatMap((line, row) => {
    const site = WEBSITE.exec(line)?.[1]
    if (!site) return []
    const name = site.charAt(0).toUpperCase() + site.slice(1)
    return { name, row, standing: POINTS.website }
  })
}

function squash(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '')
}
