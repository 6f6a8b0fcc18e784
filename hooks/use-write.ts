import { useMutation } from '@tanstack/react-query'
import { useCallback, useRef } from 'react'

import type { Device } from '@/ports/device.port'
import { useDevice } from '@/providers/device-provider'
import { refreshTopics, type Topic } from '@/providers/query-client'
import { useTill } from '@/providers/till-provider'
import type { Database } from '@/repositories/database'
import { explain } from '@/rules/refusal'

interface WriteOptions {
  changes: Topic[]
  /** Lets calls queue up. Otherwise a tap during a save is taken as a slip. */
  repeatable?: boolean
  /** Is done on commit, without waiting for screens to catch up. */
  urgent?: boolean
  /** What to say when it fails for a reason that no rule gave. */
  failure?: string
}

/** A write that refreshes what it changed, and says so when it fails. */
export function useWrite<Input = void, Result = void>(
  write: (db: Database, input: Input, device: Device) => Promise<Result>,
  { changes, repeatable = false, urgent = false, failure }: WriteOptions,
) {
  const device = useDevice()
  const { db, queryClient } = useTill()
  const isRunning = useRef(false)

  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => write(db, input, device),
    onError: (cause) => device.feedback.toast(explain(cause, failure), 'error'),
    async onSettled() {
      const refreshed = refreshTopics(queryClient, changes)
      if (!urgent) await refreshed
      isRunning.current = false
    },
  })

  // `onDone` is dropped if the caller has unmounted, so it is safe to navigate in.
  const run = useCallback(
    (input: Input, onDone?: (result: Result) => void) => {
      if (isRunning.current && !repeatable) return
      isRunning.current = true
      mutate(input, { onSuccess: (result) => onDone?.(result) })
    },
    [mutate, repeatable],
  )

  return { run, isPending, error: error && explain(error, failure) }
}

/** How a write is going, for the form that shows it. */
export type Saving = Omit<ReturnType<typeof useWrite>, 'run'>
