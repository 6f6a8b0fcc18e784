export const PIN = {
  minLength: 4,
  maxLength: 6,
  missesBeforeLockout: 5,
  lockoutMs: 60_000,
  sessionMs: 5 * 60_000,
} as const
