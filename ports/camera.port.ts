export type PhotoSource = 'camera' | 'library'

export type PhotoResult =
  { status: 'taken'; uri: string } | { status: 'cancelled' | 'denied' }

/** Photos come back as temporary upright JPEGs, no wider than was asked. */
export interface Camera {
  take(source: PhotoSource, maxWidth: number): Promise<PhotoResult>
  /** The photo that was being taken when Android closed the app, if any. */
  recover(maxWidth: number): Promise<PhotoResult>
  openSettings(): Promise<void>
}
