import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'

export function Skeleton() {
  const { t } = useTranslation()
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {['w-2/3', 'w-1/2', 'w-3/5'].map((width) => (
        <Card key={width}>
          <View className={`h-4 rounded-full bg-chip ${width}`} />
          <View className="h-3 w-1/3 rounded-full bg-chip" />
        </Card>
      ))}
    </View>
  )
}
