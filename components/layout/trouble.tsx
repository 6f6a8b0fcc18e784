import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'

interface TroubleProps {
  title: string
  body: string
  onRetry: () => void
  onBack?: () => void
}

/** Fills the screen when there is nothing else that it can show. */
export function Trouble({ title, body, onRetry, onBack }: TroubleProps) {
  const { t } = useTranslation()
  return (
    <View className="flex-1 justify-center bg-page p-4">
      <EmptyState icon="alert-circle" title={title} body={body}>
        <Button label={t('common.retry')} onPress={onRetry} />
        {onBack && (
          <Button variant="outline" label={t('common.back')} onPress={onBack} />
        )}
      </EmptyState>
    </View>
  )
}
