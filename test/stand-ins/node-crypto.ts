import { createHash, randomBytes, randomUUID } from 'node:crypto'

import type { Cryptography } from '@/ports/crypto.port'

/** jest-expo's own mock hashes everything to "", so any PIN would match. */
export const nodeCrypto: Cryptography = {
  uuid: () => randomUUID(),
  salt: async () => randomBytes(16).toString('hex'),
  sha256: async (text) => createHash('sha256').update(text).digest('hex'),
}
