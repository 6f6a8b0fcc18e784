import { useTranslation } from 'react-i18next'

import { StackHeader } from '@/components/layout/stack-header'
import { NewPinForm } from '@/components/pin/new-pin-form'
import { useRestoreBackup } from '@/hooks/use-setup'
import type { ScreenProps } from '@/types/navigation.type'

export function RestoreScreen({ route }: ScreenProps<'Restore'>) {
  const { t } = useTranslation()
  const restore = useRestoreBackup()
  return (
    <>
      <StackHeader title={t('setup.restore.title')} />
      <NewPinForm
        intro={t('setup.restore.body')}
        submitLabel={t('setup.restore.confirm')}
        saving={restore}
        onSubmit={(pin) => restore.run({ uri: route.params.uri, pin })}
      />
    </>
  )
}
