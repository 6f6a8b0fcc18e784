/** Photos go by name, because the folder's path changes with iOS updates. */
export interface PhotoStore {
  /** Copies a temporary JPEG in for good. */
  keep(temporaryUri: string, name: string): Promise<void>
  uri(name: string): string
  /** Null when the file is gone. */
  read(name: string): Promise<Uint8Array | null>
  write(name: string, bytes: Uint8Array): Promise<void>
  remove(name: string): Promise<void>
  removeAll(): Promise<void>
}
