import { t } from '@/i18n'
import type refusals from '@/i18n/en/refusals.json'

/** A rule said no. Unlike other errors, its message is meant for the user. */
export class Refusal extends Error {
  constructor(readonly reason: keyof typeof refusals) {
    super(t(`refusals.${reason}`))
  }
}

/** What to tell the user of an error. */
export const explain = (error: unknown, otherwise?: string) =>
  error instanceof Refusal
    ? error.message
    : (otherwise ?? t('common.saveFailed'))
