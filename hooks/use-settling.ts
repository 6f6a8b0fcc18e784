import { useEffect, useState } from 'react'

/** Longer than the gap within a double tap. */
const SETTLE_MS = 600

/**
 * True for a moment each time the scene changes to something other than null.
 * A button that cannot be undone waits this out, in case it has just appeared
 * under the second half of a double tap.
 */
export function useSettling(scene: unknown) {
  const [settled, setSettled] = useState<unknown>(null)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(scene), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [scene])
  return scene !== settled
}
