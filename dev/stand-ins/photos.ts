import { clear, createStore, del, entries, set } from 'idb-keyval'

import type { PhotoStore } from '@/ports/photos.port'

export async function browserPhotos(bakery: string): Promise<PhotoStore> {
  const store = createStore(`photos.${bakery}`, 'photos')
  const kept = new Map(await entries<string, Uint8Array>(store))
  const urls = new Map<string, string>()

  function write(name: string, bytes: Uint8Array) {
    kept.set(name, bytes)
    urls.delete(name)
    return set(name, bytes, store)
  }

  function makeUrl(name: string) {
    const type = name.endsWith('.svg') ? 'image/svg+xml' : 'image/jpeg'
    const url = URL.createObjectURL(
      new Blob([kept.get(name)?.slice() ?? ''], { type }),
    )
    urls.set(name, url)
    return url
  }

  return {
    write,
    keep: async (uri, name) =>
      write(name, new Uint8Array(await (await fetch(uri)).arrayBuffer())),
    uri: (name) => urls.get(name) ?? makeUrl(name),
    read: async (name) => kept.get(name) ?? null,
    remove(name) {
      kept.delete(name)
      return del(name, store)
    },
    removeAll() {
      kept.clear()
      return clear(store)
    },
  }
}
