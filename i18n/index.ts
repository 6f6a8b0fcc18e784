import { createInstance } from 'i18next'

import { en } from '@/i18n/resources'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
})

/** For wording outside components, which use `useTranslation`. */
export const t = i18n.t.bind(i18n)
