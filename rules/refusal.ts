import { t } from '@/i18n'
import type refusals from '@/i18n/en/refusals.json'

/** A rule said no. Unlike other errors, its message is meant for the user. */
export class Refusal extends Error {
  constructor(readonly reason: keyof typeof refusals) {
    super(t(`refusals.${reason}`))
  }
}
