import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { PropsWithChildren } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { Trouble } from '@/components/layout/trouble'
import { AdminGate } from '@/layouts/admin-gate'
import { ScreenShownProvider } from '@/providers/screen-provider'

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Trouble
      title={t('common.crashed.title')}
      body={t('common.crashed.body')}
      onRetry={resetErrorBoundary}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    />
  )
}

/** Keeps a crash to the screen that it happened on. */
function ScreenFrame({ children }: PropsWithChildren) {
  return (
    <ScreenShownProvider value={useIsFocused()}>
      <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
    </ScreenShownProvider>
  )
}

export const openLayout = ({ children }: PropsWithChildren) => (
  <ScreenFrame>{children}</ScreenFrame>
)

export const adminLayout = ({ children }: PropsWithChildren) => (
  <ScreenFrame>
    <AdminGate>{children}</AdminGate>
  </ScreenFrame>
)
