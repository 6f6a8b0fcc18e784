import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto'

import type { Cryptography } from '@/ports/crypto.port'

const SALT_BYTES = 16

export const crypto: Cryptography = {
  uuid: () => randomUUID(),
  // The synchronous form can fall back to Math.random.
  salt: async () => (await getRandomBytesAsync(SALT_BYTES)).join('.'),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
}
