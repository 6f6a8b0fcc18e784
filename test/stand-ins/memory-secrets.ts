import type { SecretStore } from '@/ports/secrets.port'

/** The only keys that expo-secure-store accepts. */
const VALID_KEY = /^[\w.-]+$/

export class MemorySecrets implements SecretStore {
  readonly values = new Map<string, string>()

  isReadable = true

  private check(key: string) {
    if (!VALID_KEY.test(key)) throw new Error(`Invalid key: ${key}`)
  }

  async get(key: string) {
    this.check(key)
    if (!this.isReadable) throw new Error('Could not decrypt the value')
    return this.values.get(key) ?? null
  }

  async set(key: string, value: string) {
    this.check(key)
    this.values.set(key, value)
  }

  async remove(key: string) {
    this.check(key)
    this.values.delete(key)
  }
}
