/** One line, with single spaces and none at the ends. */
export const tidy = (text: string) =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim()

/** The form in which names are compared: no case, accents or curly quotes. */
export const searchKey = (text: string) =>
  tidy(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase()

/** Whether every word of the query occurs in the text. */
export function matchesSearch(text: string, query: string) {
  if (query === '') return true
  const key = searchKey(text)
  return searchKey(query)
    .split(' ')
    .every((word) => key.includes(word))
}

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ')
