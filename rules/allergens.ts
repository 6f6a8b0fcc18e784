import { searchKey, tidy } from '@/utils/text'

/** The nine that US law names. They are stored as written here. */
export const MAJOR_ALLERGENS = [
  'Wheat',
  'Milk',
  'Eggs',
  'Tree nuts',
  'Peanuts',
  'Soy',
  'Sesame',
  'Fish',
  'Shellfish',
]

export const isMajorAllergen = (name: string) => MAJOR_ALLERGENS.includes(name)

/** The ticked allergens and the typed ones, each once. */
export function withTypedAllergens(ticked: string[], typed: string) {
  const names = [...ticked, ...typed.split(/[,;\n]/).map(tidy)].filter(Boolean)
  const spellings = [...MAJOR_ALLERGENS, ...names]
  const usualSpelling = (name: string) =>
    spellings.find((known) => searchKey(known) === searchKey(name)) ?? name
  return [...new Set(names.map(usualSpelling))]
}
