import type { Files } from '@/ports/files.port'

const OUTBOX = 'file:///outbox/'

export class MemoryFiles implements Files {
  /** What went to the share sheet, oldest first. */
  readonly shared: { uri: string; mimeType: string }[] = []

  /** What the user picks next. With null, they back out. */
  chosenUri: string | null = null

  constructor(private readonly disk: Map<string, Uint8Array>) {}

  create(fileName: string) {
    const parts: Uint8Array[] = []
    return {
      append: (bytes: Uint8Array) => void parts.push(bytes.slice()),
      finish: () => {
        this.disk.set(OUTBOX + fileName, new Uint8Array(Buffer.concat(parts)))
        return OUTBOX + fileName
      },
    }
  }

  async share(uri: string, mimeType: string) {
    if (!this.disk.has(uri)) throw new Error(`No file at ${uri}`)
    this.shared.push({ uri, mimeType })
  }

  async choose(headLength: number) {
    const uri = this.chosenUri
    const bytes = uri && this.disk.get(uri)
    if (!bytes) return null
    return { uri, size: bytes.length, head: bytes.slice(0, headLength) }
  }

  async clear() {
    for (const uri of this.disk.keys()) {
      if (uri.startsWith(OUTBOX)) this.disk.delete(uri)
    }
  }
}
