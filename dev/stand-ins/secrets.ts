import type { SecretStore } from '@/ports/secrets.port'

export const browserSecrets = (bakery: string): SecretStore => ({
  get: async (key) => localStorage.getItem(`${bakery}.${key}`),
  set: async (key, value) => localStorage.setItem(`${bakery}.${key}`, value),
  remove: async (key) => localStorage.removeItem(`${bakery}.${key}`),
})
