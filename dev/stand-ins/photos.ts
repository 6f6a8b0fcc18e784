import { clear, createStore, del, entries, set } from 'idb-keyval'

import type { PhotoStore } from '@/ports/photos.port'

export async function browserPhotos(bakery: string): Promise<PhotoStore> {
  const store = createStore(`photos.${bakery}`, 'photos')
  const blobs = new Map(await entries<string, Blob>(store))
  const urls = new Map<string, string>()

  function put(name: string, blob: Blob) {
    blobs.set(name, blob)
    urls.delete(name)
    return set(name, blob, store)
  }

  return {
    keep: async (uri, name) => put(name, await (await fetch(uri)).blob()),
    uri(name) {
      const url =
        urls.get(name) ?? URL.createObjectURL(blobs.get(name) ?? new Blob())
      urls.set(name, url)
      return url
    },
    async read(name) {
      const blob = blobs.get(name)
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null
    },
    write(name, bytes) {
      const type = name.endsWith('.svg') ? 'image/svg+xml' : 'image/jpeg'
      return put(name, new Blob([bytes.slice()], { type }))
    },
    remove(name) {
      blobs.delete(name)
      return del(name, store)
    },
    removeAll() {
      blobs.clear()
      return clear(store)
    },
  }
}
