import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { useIsUnlocked, useUnlockActions } from '@/hooks/use-unlock'

export function LockButton() {
  const { t } = useTranslation()
  const { lock } = useUnlockActions()
  if (!useIsUnlocked()) return null
  return (
    <Button
      variant="quiet"
      icon="lock"
      label={t('pin.lockNow')}
      onPress={lock}
    />
  )
}
