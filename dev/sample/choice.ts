export const SAMPLE_PIN = '1234'

/** The sample that an address asks for: `?sample` or `?sample=year`. */
export function chosenSample(search: string) {
  const asked = new URLSearchParams(search).get('sample')
  if (asked === null) return null
  return asked === 'year' ? 'year' : 'weeks'
}
