import { useState, type PropsWithChildren } from 'react'

import { LockScreen } from '@/components/pin/lock-screen'
import { ActivityView } from '@/components/ui/activity-view'
import { useIsUnlocked, useUnlockActions } from '@/hooks/use-unlock'
import {
  ActivityProvider,
  ScreenShownProvider,
  useScreenShown,
} from '@/providers/screen-provider'

/** Locking hides an open screen without unmounting it, so what was typed stays. */
export function AdminGate({ children }: PropsWithChildren) {
  const isFocused = useScreenShown()
  const isUnlocked = useIsUnlocked()
  const { noteActivity } = useUnlockActions()
  const [hasOpened, setHasOpened] = useState(isUnlocked)
  if (isUnlocked && !hasOpened) setHasOpened(true)

  return (
    <>
      {hasOpened && (
        <ScreenShownProvider value={isFocused && isUnlocked}>
          <ActivityProvider value={noteActivity}>
            <ActivityView
              style={{ flex: 1, display: isUnlocked ? 'flex' : 'none' }}
              onActivity={noteActivity}
            >
              {children}
            </ActivityView>
          </ActivityProvider>
        </ScreenShownProvider>
      )}
      {isFocused && !isUnlocked && <LockScreen />}
    </>
  )
}
