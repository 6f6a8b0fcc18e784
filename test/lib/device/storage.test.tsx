import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'

import { databases } from '@/lib/device/databases'
import { files } from '@/lib/device/files'
import { photos } from '@/lib/device/photos'

// Files are on the in-memory disk that expo-file-system ships for Jest.

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

jest.mock('expo-sqlite', () => ({
  backupDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}))

const BYTES = new Uint8Array([1, 2, 3])

function aFile(folder, path) {
  const file = new File(folder, path)
  file.create({ intermediates: true })
  file.write(BYTES)
  return file
}

const remaining = (list) =>
  list.filter((file) => file.exists).map((file) => file.name)

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()])
    entry.delete()
})

describe('photos', () => {
  test('one that is kept outlives its temporary file', async () => {
    const temporary = aFile(Paths.cache, 'ImageManipulator/1.jpg')
    await photos.keep(temporary.uri, 'rye.jpg')
    temporary.delete()
    expect(await photos.read('rye.jpg')).toEqual(BYTES)
    expect(photos.uri('rye.jpg')).toBe(`${Paths.document.uri}photos/rye.jpg`)
  })

  test('one that is gone reads as null, and can be removed again', async () => {
    await photos.write('rye.jpg', BYTES)
    await photos.remove('rye.jpg')
    await photos.remove('rye.jpg')
    expect(await photos.read('rye.jpg')).toBeNull()
  })

  test('removing all takes the cached copies too', async () => {
    const copies = [
      aFile(Paths.document, 'photos/kept.jpg'),
      aFile(Paths.cache, 'ImagePicker/original.heic'),
      aFile(Paths.cache, 'ImageManipulator/resized.jpg'),
    ]
    await photos.removeAll()
    expect(remaining(copies)).toEqual([])
  })
})

describe('files', () => {
  test('one is written in parts, over any earlier one of its name', async () => {
    files.create('sales.zip').append(new Uint8Array([9]))
    const writer = files.create('sales.zip')
    writer.append(BYTES.subarray(0, 1))
    writer.append(BYTES.subarray(1))
    expect(await new File(writer.finish()).bytes()).toEqual(BYTES)
  })

  test.each([
    [2, BYTES.slice(0, 2)],
    [100, BYTES],
  ])(
    'a chosen one gives its size and up to %i first bytes',
    async (length, head) => {
      const { uri } = aFile(Paths.cache, 'DocumentPicker/backup.db')
      getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] })
      expect(await files.choose(length)).toEqual({ uri, size: 3, head })
    },
  )

  test('backing out of the chooser gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
    expect(await files.choose(100)).toBeNull()
  })

  test('clearing at launch spares a photo that may yet be recovered', async () => {
    const cached = [
      'outbox/sales.zip',
      'DocumentPicker/backup.db',
      'ImagePicker/pending.jpg',
    ].map((path) => aFile(Paths.cache, path))
    await files.clear()
    expect(remaining(cached)).toEqual(['pending.jpg'])
  })
})

describe('databases', () => {
  test('removing one takes its side files, and no other database', async () => {
    const stored = ['a.db', 'a.db-wal', 'a.db-shm', 'b.db'].map((name) =>
      aFile(Paths.document, `SQLite/${name}`),
    )
    await databases.remove('a.db')
    expect(remaining(stored)).toEqual(['b.db'])
  })

  test('one moves out to be shared, and is copied back in', async () => {
    const stored = aFile(Paths.document, 'SQLite/a.db')
    const uri = await databases.toFile('a.db', 'backup.db')
    expect(stored.exists).toBe(false)
    await databases.fromFile(uri, 'a.db')
    expect(await stored.bytes()).toEqual(BYTES)
  })

  test('a copy has its own connection, closed even when copying fails', async () => {
    const closed = []
    openDatabaseAsync.mockImplementation(async (name) => ({
      closeAsync: async () => closed.push(name),
    }))
    backupDatabaseAsync.mockRejectedValue(new Error('disk is full'))
    const connection = await databases.open('a.db')
    await expect(connection.copyTo('b.db')).rejects.toThrow('disk is full')
    expect(openDatabaseAsync).toHaveBeenLastCalledWith(
      'b.db',
      { useNewConnection: true },
      undefined,
    )
    expect(closed).toEqual(['b.db'])
  })
})
