import type { Camera, PhotoResult, PhotoSource } from '@/ports/camera.port'

export const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9])

export class TestCamera implements Camera {
  isAllowed = true

  /** The camera stays open, as it is when Android closes the app behind it. */
  staysOpen = false

  /** What Android hands over, once, on the next launch. */
  pending: PhotoResult = { status: 'cancelled' }

  hasOpenedSettings = false

  constructor(private readonly disk: Map<string, Uint8Array>) {}

  async take(source: PhotoSource): Promise<PhotoResult> {
    if (source === 'camera' && !this.isAllowed) return { status: 'denied' }
    const uri = `file:///cache/${source}-${this.disk.size}.jpg`
    this.disk.set(uri, PHOTO_BYTES)
    if (!this.staysOpen) return { status: 'taken', uri }
    this.pending = { status: 'taken', uri }
    return new Promise(() => {})
  }

  async recover() {
    const { pending } = this
    this.pending = { status: 'cancelled' }
    return pending
  }

  async openSettings() {
    this.hasOpenedSettings = true
  }
}
