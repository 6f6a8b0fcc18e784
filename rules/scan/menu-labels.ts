import { anyWord, countLetters, splitWords, tidyName } from '@/rules/scan/text'

/**
 * A portion is a size or a serving ("Large", "per dozen"). A phrase may be a
 * name or a description ("Lemon drizzle cake", "Light and flaky").
 */
export type LabelKind = 'name' | 'phrase' | 'description' | 'portion' | 'add-on'

const MAX_NAME_WORDS = 8
const MAX_PHRASE_WORDS = 3
const MIN_MEAN_WORD_LENGTH = 2.5

const WORD = /[A-Za-zÀ-ÿ][A-Za-zÀ-ÿ&.'’]+[A-Za-zÀ-ÿ]/g
const PORTION = anyWord`sm(?:all|l)? med(?:ium)? large [li]r?ge? reg(?:ular)? mini
  single double half whole full slice cup bowl glass bottle pitcher pint quart
  gallon each ea per doz(?:en)? dz [il]bs? pound oz ml inch pcs? pieces? pack
  kids order size serves feeds people person for or from only`
const ADD_ON =
  /^\W*(?:extra|additional|sub|substitut\w+|upgrade|make it)\b|\badd\b|^[+(]/i
const DESCRIPTION_OPENING =
  /^\W*(?:(?:all )?served|(?:your )?choice|choose|pick|with|w\/|topped|filled|made|includes?|comes|available|ask)(?![a-z])/i
const DETAILS = /\s[-–—]\s|\s\(/
const SENTENCE_MARK = /,|[a-z]{4}\.$/
// Where a description starts on the name's own row.
const AFTER_NAME = /[,:;]|\s[-–—]\s|\s\((?![^)]{0,12}\))/
// Cut short, "Rye - Half Loaf" or "Ham, Egg & Cheese" would name another item.
const NAME_WITH_VARIANT = /^[^,:;(]+ [-–—] [A-Z\d][^\s,]*(?: [^\s,]+){0,2}$/
const NAME_AS_LIST =
  /^[\w ]+(?:, [A-Z\d][\w ]*)+ (?:&|and|or)(?: [A-Z][a-z]+)+$/
const MISREAD_BULLET = /^[a-z]{1,2} (?=[A-Z])/
const NUMBERING_OR_CALORIES =
  /^\W*\d{1,2}[.)]\s|\(?\b[\d/-]{2,9} ?cal(?:s|ories)?\b\)?/gi
const CAPITALS_THEN_PROSE = /^([^a-z]{6,})\s+(?:[A-Z]?[a-z]+\W+){2}/

/** `namesAreCapitalised` is false for a menu that is set all in lower case. */
export function kindOfLabel(
  label: string,
  namesAreCapitalised: boolean,
): LabelKind {
  if (isPortion(label)) return 'portion'
  const head = label.split(DETAILS, 1)[0] ?? ''
  if (ADD_ON.test(head)) return 'add-on'
  const words = tellingWords(head)
  if (
    DESCRIPTION_OPENING.test(label) ||
    SENTENCE_MARK.test(head) ||
    words.length > MAX_NAME_WORDS
  ) {
    return 'description'
  }
  if (!namesAreCapitalised) return 'name'
  if (!startsWithCapital(label)) return 'description'
  const lowerCase = words.filter((word) => !startsWithCapital(word)).length
  if (lowerCase > MAX_PHRASE_WORDS) return 'description'
  return lowerCase > 1 ? 'phrase' : 'name'
}

export function isPortion(label: string): boolean {
  return tellingWords(label).length === 0 || /^or\b/i.test(label)
}

/** The name that a label opens with, or null if it opens with none. */
export function leadingName(label: string): string | null {
  if (DESCRIPTION_OPENING.test(label)) return null
  const opening = CAPITALS_THEN_PROSE.exec(label)?.[1] ?? label
  const whole = tidyName(opening.replace(NUMBERING_OR_CALORIES, '')).replace(
    MISREAD_BULLET,
    '',
  )
  const isOneName = NAME_WITH_VARIANT.test(whole) || NAME_AS_LIST.test(whole)
  if (isOneName && fitsName(whole)) return whole
  const name = tidyName(whole.split(AFTER_NAME, 1)[0] ?? '')
  return fitsName(name) ? name : null
}

/** Whether two rows are the halves of one wrapped name. */
export function isWrappedName(first: string, second: string): boolean {
  return (
    /\s(?:&|and|with|or)$/i.test(first) ||
    /^(?:&|and|AND) [A-Z][^,]*$/.test(second)
  )
}

/** Judged on the first real word, as a bullet is often read as "e" or "o". */
export function startsWithCapital(label: string): boolean {
  return /^[A-ZÀ-Þ]/.test(label.match(WORD)?.[0] ?? '')
}

/** Prose does not run on into a row of capitals, as a Title Case list may. */
export function isProse(label: string): boolean {
  const words = tellingWords(label)
  return words.filter(startsWithCapital).length < words.length / 2
}

/** Pictures and borders are read as scraps of words: "i ie BEA re". */
export function isNoise(label: string): boolean {
  const words = label.match(/[a-zà-ÿ][a-zà-ÿ.&'’]*/gi) ?? []
  return countLetters(label) < Math.max(3, words.length * MIN_MEAN_WORD_LENGTH)
}

function fitsName(text: string): boolean {
  return countLetters(text) >= 3 && splitWords(text).length <= MAX_NAME_WORDS
}

function tellingWords(label: string): string[] {
  return (label.match(WORD) ?? []).filter((word) => !PORTION.test(word))
}
