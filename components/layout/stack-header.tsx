import { useNavigation } from '@react-navigation/native'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { cn } from '@/utils/cn'

interface StackHeaderProps {
  title: string
  action?: ReactNode
}

/** With children, such as filters, it becomes a white band like a tab's. */
export function StackHeader({
  title,
  action,
  children,
}: PropsWithChildren<StackHeaderProps>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  return (
    <View
      className={cn(!!children && 'border-b border-line bg-card pb-1')}
      style={{ paddingTop: insets.top }}
    >
      <View className="w-full max-w-2xl gap-1 self-center">
        <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
          <IconButton
            icon="chevron-left"
            fill={children ? 'chip' : 'card'}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            className="flex-1 text-center"
          >
            {title}
          </Text>
          <View className="w-11">{action}</View>
        </View>
        {children}
      </View>
    </View>
  )
}
