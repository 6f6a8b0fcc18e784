import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Dialog } from '@/components/ui/dialog'
import { ScreenShownProvider } from '@/providers/screen-provider'

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(hasChanges: boolean) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  const isSaved = useRef(false)

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setLeaving(action),
  )

  // It shows over the PIN prompt too, or staff could not get back to Register.
  const discardDialog = leaving && (
    <ScreenShownProvider value>
      <Dialog
        title={t('common.discard.title')}
        body={t('common.discard.body')}
        closeLabel={t('common.discard.cancel')}
        action={{
          label: t('common.discard.confirm'),
          isDestructive: true,
          onPress: () => navigation.dispatch(leaving),
        }}
        onClose={() => setLeaving(null)}
      />
    </ScreenShownProvider>
  )

  /** Leaves without the question, once the changes are saved. */
  function leave(navigate = () => navigation.goBack()) {
    isSaved.current = true
    navigate()
  }

  return { discardDialog, leave }
}
