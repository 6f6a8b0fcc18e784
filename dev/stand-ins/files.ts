import { getDocumentAsync } from 'expo-document-picker'

import type { Files } from '@/ports/files.port'

const fileNames = new Map<string, string>()

export function fileUri(parts: Uint8Array[], fileName: string) {
  const uri = URL.createObjectURL(new Blob(parts as BlobPart[]))
  fileNames.set(uri, fileName)
  return uri
}

/** Sharing a file downloads it. */
export const files: Files = {
  create(fileName) {
    const parts: Uint8Array[] = []
    return {
      append: (bytes) => void parts.push(bytes),
      finish: () => fileUri(parts, fileName),
    }
  },

  async share(uri) {
    const link = document.createElement('a')
    link.href = uri
    link.download = fileNames.get(uri) ?? ''
    link.click()
  },

  async choose(headLength) {
    const { assets } = await getDocumentAsync({ base64: false })
    const file = assets?.[0]?.file
    if (!file) return null
    const head = new Uint8Array(await file.slice(0, headLength).arrayBuffer())
    return { uri: URL.createObjectURL(file), size: file.size, head }
  },

  async clear() {
    for (const uri of fileNames.keys()) URL.revokeObjectURL(uri)
    fileNames.clear()
  },
}
