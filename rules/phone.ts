import { parsePhoneNumberFromString } from 'libphonenumber-js/min'

const US_REGIONS = ['US', 'PR', 'VI', 'GU', 'AS', 'MP']

/** A US number in any usual spelling, as E.164, or null. */
export function readPhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, 'US')
  const isAmerican = US_REGIONS.includes(phone?.country ?? '')
  return phone?.isValid() && isAmerican ? phone.number : null
}

/** "+12125550123" → "(212) 555-0123" */
export const formatPhone = (phone: string) =>
  phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3')

export const isWrongPhone = (text: string) =>
  text.trim() !== '' && readPhone(text) === null
