import common from '@/i18n/en/common.json'
import refusals from '@/i18n/en/refusals.json'
import validation from '@/i18n/en/validation.json'

export const en = {
  common,
  refusals,
  validation,
}
