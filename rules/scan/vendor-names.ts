import { anyWord, countLetters, splitWords, tidyName } from '@/rules/scan/text'

const MAX_NAME_WORDS = 7

const STREET = anyWord`st(?:reet)? ave(?:nue)? r(?:oa)?d blvd boulevard dr(?:ive)?
  hwy highway pkwy parkway lane ln way broadway plaza place floor suite route box`
const CITY_AND_STATE =
  /(?:, ?|[a-z] )(?!CO\b)[A-Z]{2}\.?$|\b[A-Z]{2}[., ]{1,2}\d{5}\b/
const PHONE = /\d{3}\W{1,4}\d{3}\W{1,3}\d{4}/
const WEB_ADDRESS = /www\b|https?:|\. ?(?:com|net|org)\b/i
const PAPERWORK = anyWord`receipt invoice duplicate reprint server cashier
  manager customer transaction register terminal qty description subtotal
  dine.?in dining.room take.?out merchant.copy cash.sales?`
// These may be part of a name, so they count only at the start.
const CAPTION = anyWord`^(?:order|ticket|check|chk|table|tbl|guests?|member)
  ^(?:date|time|open|hours|store|sales?|total|dining|to.go) ^the$`
const MESSAGE = anyWord`thanks? thankyou welcome please survey feedback chance
  your? our today buy.one (?:with|tell|give|visit|join).us ^us$`
// A branch number or a phone number often shares the name's row.
const AFTER_NAME =
  /(?:\bstore ?)?#|\bstore \d|\b(?:tel|phone|ph)\b|\( ?\d|\s\d{3,}(?:\W|$)|[!<>]/i
const NOT_A_NAME = [PAPERWORK, CAPTION, MESSAGE, WEB_ADDRESS, PHONE, /:/]

/** The part of a row that could be the name of a business. */
export function readName(line: string): string | null {
  const names = line
    .split('\t')
    .filter((cell) => !isAddress(cell))
    .map((cell) => tidyName(tidyName(cell).split(AFTER_NAME, 1)[0] ?? ''))
  return names.find(couldBeName) ?? null
}

export function isAddress(text: string): boolean {
  const isStreet = /^\s*(?:\d|p\.? ?o\b)/i.test(text) && STREET.test(text)
  return isStreet || CITY_AND_STATE.test(text)
}

export function isContactRow(line: string): boolean {
  return isAddress(line) || PHONE.test(line)
}

/** A logo read as text comes out as short scraps, in lower or jumbled case. */
export function looksMisread(name: string): boolean {
  const hasWord =
    /[A-Za-z][a-z]{3}|[A-Z]{3}|\w[-&.'’]\w|[A-Z]\w\w [A-Z]\w\w/.test(name)
  const isJumbled = /(?<!Ma?)[a-z][A-Z]{2}/.test(name)
  return !hasWord || isJumbled || !/[A-Z]|[a-z]{4} [a-z]{4}|[a-z]{7}/.test(name)
}

function couldBeName(text: string): boolean {
  const letters = countLetters(text)
  return (
    letters >= (text.includes('&') ? 2 : 3) &&
    letters >= text.length / 2 &&
    splitWords(text).length <= MAX_NAME_WORDS &&
    !NOT_A_NAME.some((cue) => cue.test(text))
  )
}
