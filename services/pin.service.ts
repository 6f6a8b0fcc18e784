import { PIN } from '@/constants/pin.constant'
import type { Device } from '@/ports/device.port'
import { Refusal } from '@/rules/refusal'

// The hash and its salt share a value, so that they are written together.
const PIN_KEY = 'crumbtill.pin'
const MISSES_KEY = 'crumbtill.pin-misses'

type PinDevice = Pick<Device, 'secrets' | 'crypto' | 'clock'>

interface PinRecord {
  hash: string
  salt: string
}

interface Misses {
  count: number
  lastAt: number
}

type PinState =
  | { status: 'ready'; triesLeft: number }
  | { status: 'lockedOut'; until: number }
  | { status: 'unreadable' }

const hashOf = ({ crypto }: PinDevice, pin: string, salt: string) =>
  crypto.sha256(`${salt}:${pin}`)

async function readRecord({ secrets }: PinDevice): Promise<PinRecord> {
  const stored = (await secrets.get(PIN_KEY)) ?? '{}'
  const { hash, salt } = JSON.parse(stored) as Partial<PinRecord>
  if (!hash || !salt) throw new Error('The PIN record is missing')
  return { hash, salt }
}

async function writeMisses({ secrets, clock }: PinDevice, count: number) {
  const misses: Misses = { count, lastAt: clock.now() }
  await secrets.set(MISSES_KEY, JSON.stringify(misses))
  return misses
}

async function readMisses(device: PinDevice): Promise<Misses> {
  const stored = await device.secrets.get(MISSES_KEY)
  if (!stored) return { count: 0, lastAt: 0 }
  const misses = JSON.parse(stored) as Misses
  const clockWentBack = misses.lastAt > device.clock.now()
  return clockWentBack ? writeMisses(device, misses.count) : misses
}

export async function getPinState(device: PinDevice): Promise<PinState> {
  try {
    await readRecord(device)
    const { count, lastAt } = await readMisses(device)
    const triesLeft = PIN.missesBeforeLockout - count
    if (triesLeft > 0) return { status: 'ready', triesLeft }
    const until = lastAt + PIN.lockoutMs
    return device.clock.now() < until
      ? { status: 'lockedOut', until }
      : { status: 'ready', triesLeft: PIN.missesBeforeLockout }
  } catch {
    return { status: 'unreadable' }
  }
}

export async function verifyPin(device: PinDevice, pin: string) {
  const state = await getPinState(device)
  if (state.status !== 'ready') return false
  // Counted before it is checked, so that killing the app gains no free try.
  await writeMisses(device, PIN.missesBeforeLockout - state.triesLeft + 1)
  const { hash, salt } = await readRecord(device)
  const isRight = (await hashOf(device, pin, salt)) === hash
  if (isRight) await writeMisses(device, 0)
  return isRight
}

export async function setPin(device: PinDevice, pin: string) {
  const salt = await device.crypto.salt()
  const record = JSON.stringify({ hash: await hashOf(device, pin, salt), salt })
  await writeMisses(device, 0)
  await device.secrets.set(PIN_KEY, record)
  // Android can report success for a write that failed.
  if ((await device.secrets.get(PIN_KEY)) !== record) {
    throw new Refusal('pinNotStored')
  }
}

export async function removePin({ secrets }: PinDevice) {
  await secrets.remove(MISSES_KEY)
  await secrets.remove(PIN_KEY)
}
