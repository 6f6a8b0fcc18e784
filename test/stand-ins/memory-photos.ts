import type { PhotoStore } from '@/ports/photos.port'

export class MemoryPhotos implements PhotoStore {
  readonly kept = new Map<string, Uint8Array>()

  constructor(private readonly disk: Map<string, Uint8Array>) {}

  async keep(temporaryUri: string, name: string) {
    const bytes = this.disk.get(temporaryUri)
    if (!bytes) throw new Error(`No file at ${temporaryUri}`)
    this.kept.set(name, bytes)
  }

  uri(name: string) {
    return `file:///photos/${name}`
  }

  async read(name: string) {
    return this.kept.get(name) ?? null
  }

  async write(name: string, bytes: Uint8Array) {
    this.kept.set(name, bytes)
  }

  async remove(name: string) {
    this.kept.delete(name)
  }

  async removeAll() {
    this.kept.clear()
  }
}
