import { useCallback, useEffect, useState } from 'react'

import { categoriesQuery } from '@/hooks/use-categories'
import { itemsQuery } from '@/hooks/use-items'
import { settingsQuery } from '@/hooks/use-settings'
import type { Device } from '@/ports/device.port'
import { createQueryClient } from '@/providers/query-client'
import type { Till } from '@/providers/till-provider'
import { openDatabase } from '@/repositories/database'
import { openCartStore } from '@/stores/saved-cart.store'
import { createUnlockStore } from '@/stores/unlock.store'

type Launch =
  | { status: 'opening' }
  | { status: 'open'; till: Till }
  | { status: 'failed'; error: unknown; retry: () => void }

async function openTill(device: Device, relaunch: () => void): Promise<Till> {
  const db = await openDatabase(device)
  const queryClient = createQueryClient()
  try {
    await queryClient.fetchQuery(settingsQuery(db))
    await queryClient.fetchQuery(itemsQuery(db))
    await queryClient.fetchQuery(categoriesQuery(db))
    const cartStore = await openCartStore(db, device)
    const unlockStore = createUnlockStore(device.clock)
    // The app that a file was shared with has had its time to read it.
    await Promise.allSettled([device.files.clear()])
    return { db, queryClient, cartStore, unlockStore, relaunch }
  } catch (error) {
    await db.close()
    throw error
  }
}

/** Opens the database and reads all that Register needs for its first frame. */
export function useLaunch(device: Device) {
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' })
  const relaunch = useCallback(() => setLaunch({ status: 'opening' }), [])

  useEffect(() => {
    if (launch.status === 'open') return () => launch.till.queryClient.clear()
    if (launch.status === 'opening') {
      openTill(device, relaunch).then(
        (till) => setLaunch({ status: 'open', till }),
        (error) => setLaunch({ status: 'failed', error, retry: relaunch }),
      )
    }
  }, [device, launch, relaunch])

  return launch
}
