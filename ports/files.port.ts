export interface FileWriter {
  append(bytes: Uint8Array): void
  /** Gives the finished file's URI. */
  finish(): string
}

export interface ChosenFile {
  uri: string
  size: number
  /** The first bytes, as many as were asked for. */
  head: Uint8Array
}

/** Files on their way out of the app, and into it. */
export interface Files {
  create(fileName: string): FileWriter
  /** Resolves alike whether the user shared the file or backed out. */
  share(uri: string, mimeType: string): Promise<void>
  choose(headLength: number): Promise<ChosenFile | null>
  /** Deletes what was made for sharing, and copies of what was chosen. */
  clear(): Promise<void>
}
