import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { SOFT_FILLS } from '@/components/ui/pill'
import { Text } from '@/components/ui/text'
import { useAnnounce } from '@/hooks/use-announce'
import { cn } from '@/utils/cn'

const ICONS = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
} satisfies Record<string, IconName>

interface BannerProps {
  /** With no message there is no banner. */
  message: string | null | undefined
  tone?: keyof typeof ICONS
  /** A countdown, which would be read out again every second. */
  isTicking?: boolean
  onDismiss?: () => void
}

export function Banner({
  message,
  tone = 'warning',
  isTicking,
  onDismiss,
}: BannerProps) {
  const { t } = useTranslation()
  useAnnounce(isTicking ? null : message)
  if (!message) return null
  return (
    <View
      role="alert"
      className={cn(
        'min-h-11 flex-row items-center gap-2 rounded-xl pl-3',
        !onDismiss && 'pr-3',
        SOFT_FILLS[tone],
      )}
    >
      <Icon name={ICONS[tone]} tone={tone} size={16} />
      <Text tone={tone} className="flex-1 py-2">
        {message}
      </Text>
      {onDismiss && (
        <IconButton
          icon="x"
          fill="none"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  )
}
