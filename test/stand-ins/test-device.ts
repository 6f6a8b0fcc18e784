import type { Device } from '@/ports/device.port'
import { FixedOcr } from '@/test/stand-ins/fixed-ocr'
import { MemoryDatabases } from '@/test/stand-ins/memory-databases'
import { MemoryFiles } from '@/test/stand-ins/memory-files'
import { MemoryPhotos } from '@/test/stand-ins/memory-photos'
import { MemorySecrets } from '@/test/stand-ins/memory-secrets'
import { nodeCrypto } from '@/test/stand-ins/node-crypto'
import { TestCamera } from '@/test/stand-ins/test-camera'
import { TestClock } from '@/test/stand-ins/test-clock'
import { TestFeedback } from '@/test/stand-ins/test-feedback'
import { TestClipboard, TestSms } from '@/test/stand-ins/test-messaging'

/** A phone with nothing on it. What is stored there outlives a launch. */
export function testDevice() {
  const databases = new MemoryDatabases()
  return {
    camera: new TestCamera(databases.disk),
    clipboard: new TestClipboard(),
    clock: new TestClock(),
    crypto: nodeCrypto,
    databases,
    DatePicker: () => null,
    feedback: new TestFeedback(),
    files: new MemoryFiles(databases.disk),
    ocr: new FixedOcr(),
    photos: new MemoryPhotos(databases.disk),
    secrets: new MemorySecrets(),
    sms: new TestSms(),
  } satisfies Device
}
